import { fold } from '../../core/text/fold';

/** A folded word, or one punctuation mark or symbol, with its place in the original text. */
export interface Token {
  text: string;
  isWord: boolean;
  start: number;
  end: number;
}

// Nothing marks where a word ends in these scripts, so each letter is a word of its own. Korean
// has spaces, but joins its particles to the noun.
const UNSPACED = ['Han', 'Hiragana', 'Katakana', 'Hangul', 'Thai', 'Lao', 'Khmer', 'Myanmar']
  .map((script) => String.raw`\p{Script=${script}}`)
  .join('')
  .concat('ーｰ');
// What belongs to the letter before it: marks, invisible joiners, Hangul jamo, half-width dakuten.
const ATTACHED = String.raw`\p{M}\p{Cf}\u1160-\u11ff\uff9e\uff9f`;
const LETTER = String.raw`[^\P{Alphabetic}${UNSPACED}ʼ]|\p{Nd}`;
const TOKEN = new RegExp(
  String.raw`((?:${LETTER})(?:${LETTER}|[${ATTACHED}])*|[${UNSPACED}][${ATTACHED}]*)|\S`,
  'gu',
);

export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  for (let match = TOKEN.exec(text); match; match = TOKEN.exec(text)) {
    const folded = fold(match[0]);
    if (folded === '') continue;
    const isWord = match[1] !== undefined;
    tokens.push({ text: folded, isWord, start: match.index, end: TOKEN.lastIndex });
  }
  return tokens;
}
