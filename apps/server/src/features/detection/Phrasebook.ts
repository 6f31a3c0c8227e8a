import type { Dictionary } from './Dictionary';
import { expandPhrases } from './expandPhrases';
import { ROLES, type Role, type Vocabulary } from './roles';
import { BORROWED_PHRASES } from './vocabulary/borrowed';

/** A word of the message, as the dictionary entries that it could be, or the letter of a pause. */
export type Step = readonly string[] | string;

/** A known phrase, which covers the steps from `start` up to `end`. */
export interface Phrase {
  role: Role;
  start: number;
  end: number;
}

interface Node {
  role: Role | undefined;
  next: Map<string, Node> | undefined;
}

const FORGIVES_TYPOS = new Set<Role>(['human', 'staff', 'someone', 'talk']);
const SUBJECTS = new Set<Role>([
  'human',
  'staff',
  'someone',
  'bot',
  'machine',
  'request',
  'alone',
  'transfer',
]);

/** One language's phrases, as a tree of words. It teaches each word to the dictionary. */
export class Phrasebook {
  /** Every request in this language holds one of these dictionary entries. */
  readonly cues = new Set<string>();
  private readonly root = newNode();

  constructor(
    readonly vocabulary: Vocabulary,
    private readonly dictionary: Dictionary,
  ) {
    for (const phrases of [BORROWED_PHRASES, vocabulary.phrases]) {
      for (const role of Object.keys(ROLES) as Role[]) {
        for (const words of expandPhrases(phrases[role] ?? '')) this.add(words, role);
      }
    }
  }

  /** The known phrases of a message from left to right, taking the longest at each word. */
  read(steps: readonly Step[]): Phrase[] {
    const phrases: Phrase[] = [];
    for (let at = 0; at < steps.length;) {
      const phrase = longestPhrase(this.root, steps, at, at);
      if (phrase) phrases.push(phrase);
      at = phrase?.end ?? at + 1;
    }
    return phrases;
  }

  private add(words: readonly string[], role: Role): void {
    let node = this.root;
    for (const word of words) {
      this.dictionary.add(word, FORGIVES_TYPOS.has(role));
      const child = node.next?.get(word) ?? newNode();
      (node.next ??= new Map()).set(word, child);
      node = child;
    }
    node.role = role;
    // The longest word of a phrase is usually its rarest.
    if (SUBJECTS.has(role)) this.cues.add(words.reduce((a, b) => (a.length > b.length ? a : b)));
  }
}

function newNode(): Node {
  return { role: undefined, next: undefined };
}

function longestPhrase(
  node: Node,
  steps: readonly Step[],
  start: number,
  end: number,
): Phrase | undefined {
  let longest = node.role && { role: node.role, start, end };
  const step = steps[end];
  if (!node.next || typeof step !== 'object') return longest;
  for (const entry of step) {
    const child = node.next.get(entry);
    const phrase = child && longestPhrase(child, steps, start, end + 1);
    if (phrase && (!longest || phrase.end > longest.end)) longest = phrase;
  }
  return longest;
}
