import { Dictionary } from './Dictionary';
import { isRequest } from './grammar';
import { Phrasebook, type Phrase, type Step } from './Phrasebook';
import { COMMA, FULL_STOP, QUALIFIER, ROLES, type Role } from './roles';
import type { Token } from './tokenize';
import { VOCABULARIES } from './vocabulary';

interface Library {
  dictionary: Dictionary;
  books: readonly Phrasebook[];
  booksByCue: ReadonlyMap<string, readonly Phrasebook[]>;
}

const ENDS_SENTENCE = /[.!?。؟।]/;
const ENDS_CLAUSE = /[,;:()–—、،؛¿¡]/;
const PHONE_NUMBER = /^\d{6,}$/;
const NOUNS = new Set<Role>(['human', 'staff', 'someone', 'bot']);
const INCIDENTAL = new Set<Role>(['filler', 'link', 'other']);

let library: Library | undefined;

/** Whether the message asks for a person. Every language is tried, because chats mix them. */
export function asksForPerson(text: string, tokens: readonly Token[]): boolean {
  // Built for the first message, so that start-up does not wait for it.
  const { dictionary, books, booksByCue } = (library ??= buildLibrary());
  const steps = toSteps(text, tokens, dictionary);
  let rivals: Phrase[][] | undefined;
  for (const book of cuedBooks(steps, booksByCue)) {
    const { stacksNouns, verbLast } = book.vocabulary;
    const phrases = book.read(steps);
    if (!isRequest(toOutline(steps, phrases, stacksNouns), verbLast)) continue;
    rivals ??= books.map((rival) => rival.read(steps));
    if (!rivals.some((rival) => explainsBetter(rival, phrases))) return true;
  }
  return false;
}

function buildLibrary(): Library {
  const dictionary = new Dictionary();
  const books = VOCABULARIES.map((vocabulary) => new Phrasebook(vocabulary, dictionary));
  const booksByCue = new Map<string, Phrasebook[]>();
  for (const book of books) {
    for (const cue of book.cues) booksByCue.set(cue, (booksByCue.get(cue) ?? []).concat(book));
  }
  return { dictionary, books, booksByCue };
}

function toSteps(text: string, tokens: readonly Token[], dictionary: Dictionary): Step[] {
  const steps: Step[] = [];
  for (const token of tokens) {
    const before = text[token.start - 1];
    const isDash = token.text === '-' && before === ' ';
    if (before === '\n') steps.push(COMMA);
    if (PHONE_NUMBER.test(token.text)) continue;
    if (token.isWord) steps.push(dictionary.lookUp(token.text));
    else if (ENDS_SENTENCE.test(token.text)) steps.push(FULL_STOP);
    else if (ENDS_CLAUSE.test(token.text) || isDash) steps.push(COMMA);
  }
  return steps;
}

function cuedBooks(steps: readonly Step[], booksByCue: Library['booksByCue']): Set<Phrasebook> {
  const cued = new Set<Phrasebook>();
  for (const step of steps) {
    if (typeof step === 'string') continue;
    for (const entry of step) booksByCue.get(entry)?.forEach((book) => cued.add(book));
  }
  return cued;
}

/** The message as one letter for each phrase: "need to talk to an agent" is "WTA". */
function toOutline(
  steps: readonly Step[],
  phrases: readonly Phrase[],
  stacksNouns: boolean,
): string {
  const letters = steps.map((step) => (typeof step === 'string' ? step : ROLES.other));
  for (const { role, start, end } of phrases) {
    letters.fill('', start, end);
    letters[start] = ROLES[role];
    if (stacksNouns && NOUNS.has(role) && letters[end] === ROLES.other) letters[end] = QUALIFIER;
  }
  return letters.join('');
}

/**
 * "My agent will send it" reads in German as wanting an agent. English knows the same words and
 * more of the rest, so its verdict is the one that counts.
 */
function explainsBetter(rival: readonly Phrase[], phrases: readonly Phrase[]): boolean {
  if (countWords(rival) <= countWords(phrases)) return false;
  const known = new Set(rival.flatMap(positions));
  return phrases.every(
    (phrase) => INCIDENTAL.has(phrase.role) || positions(phrase).every((at) => known.has(at)),
  );
}

function countWords(phrases: readonly Phrase[]): number {
  return phrases.reduce((count, { start, end }) => count + end - start, 0);
}

function positions({ start, end }: Phrase): number[] {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}
