import { tokenize, type Token } from './tokenize';

export interface KeywordMatch {
  keyword: string;
  matchedText: string;
}

/** One way to read a text. A keyword matches when both it and the message are read the same way. */
type Reading = (tokens: readonly Token[]) => readonly Token[];

/** A keyword under one reading. */
interface Needle {
  reading: Reading;
  firstToken: string;
  spelling: string;
}

/** A message under one reading. */
interface Haystack {
  tokens: readonly Token[];
  spelling: string;
}

// Folding turns every line break into a space, so no token holds one.
const SEPARATOR = '\n';
// Unlike commas and quotes, these are part of what a keyword such as `c++` or `#help` means.
const SYMBOL = /[\p{S}#%&*@\\]/u;
const JOINER = /^['.‐-]$/;
const MAX_REMEMBERED_KEYWORDS = 10_000;

const literally: Reading = (tokens) => tokens;
const wordsOnly: Reading = (tokens) => tokens.filter((token) => token.isWord);

/** Reads "wi-fi" as "wifi" and "can't" as "cant". */
const compoundsJoined: Reading = (tokens) => {
  const words: Token[] = [];
  tokens.forEach((token, index) => {
    if (!token.isWord) return;
    const last = words.at(-1);
    if (last?.end === token.start - 1 && JOINER.test(tokens[index - 1]?.text ?? '')) {
      words[words.length - 1] = { ...last, text: last.text + token.text, end: token.end };
    } else {
      words.push(token);
    }
  });
  return words;
};

const needlesByKeyword = new Map<string, readonly Needle[]>();

/** Finds the first of `keywords` that the message holds as whole words. */
export function matchKeyword(
  text: string,
  tokens: readonly Token[],
  keywords: readonly string[],
): KeywordMatch | null {
  if (keywords.length === 0) return null;
  const present = new Set(tokens.concat(compoundsJoined(tokens)).map((token) => token.text));
  const haystacks = new Map<Reading, Haystack>();
  for (const keyword of keywords) {
    for (const { reading, firstToken, spelling } of needlesFor(keyword)) {
      if (!present.has(firstToken)) continue;
      const haystack = haystacks.get(reading) ?? toHaystack(reading(tokens));
      haystacks.set(reading, haystack);
      const found = find(spelling, haystack);
      if (found) return { keyword, matchedText: text.slice(found[0]?.start, found.at(-1)?.end) };
    }
  }
  return null;
}

function find(spelling: string, haystack: Haystack): readonly Token[] | null {
  const offset = haystack.spelling.indexOf(spelling);
  if (offset < 0) return null;
  const first = countSeparators(haystack.spelling.slice(0, offset));
  return haystack.tokens.slice(first, first + countSeparators(spelling) - 1);
}

function needlesFor(keyword: string): readonly Needle[] {
  let needles = needlesByKeyword.get(keyword);
  if (!needles) {
    if (needlesByKeyword.size >= MAX_REMEMBERED_KEYWORDS) needlesByKeyword.clear();
    needles = toNeedles(tokenize(keyword));
    needlesByKeyword.set(keyword, needles);
  }
  return needles;
}

function toNeedles(tokens: readonly Token[]): Needle[] {
  const marks = tokens.filter((token) => !token.isWord);
  const isLiteral = marks.length === tokens.length || marks.some((mark) => SYMBOL.test(mark.text));
  return (isLiteral ? [literally] : [wordsOnly, compoundsJoined]).flatMap((reading) => {
    const read = reading(tokens);
    return read[0] ? [{ reading, firstToken: read[0].text, spelling: spell(read) }] : [];
  });
}

function toHaystack(tokens: readonly Token[]): Haystack {
  return { tokens, spelling: spell(tokens) };
}

function spell(tokens: readonly Token[]): string {
  return ['', ...tokens.map((token) => token.text), ''].join(SEPARATOR);
}

function countSeparators(spelling: string): number {
  return spelling.split(SEPARATOR).length - 1;
}
