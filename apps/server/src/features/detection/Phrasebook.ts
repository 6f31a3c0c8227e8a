import type { Dictionary } from './Dictionary';
import { expandPhrases } from './expandPhrases';
import { QUALIFIER, ROLES, type Role, type Vocabulary } from './roles';

/** A word of the message, as the dictionary entries that it could be, or a pause's letter. */
export type Step = readonly string[] | string;

interface Node {
  role: Role | undefined;
  next: Map<string, Node> | undefined;
}

interface Phrase {
  role: Role;
  end: number;
}

const PEOPLE: ReadonlySet<Role | undefined> = new Set(['human', 'staff', 'someone'] as const);

/** One language's phrases, as a tree of words. */
export class Phrasebook {
  private readonly root = newNode();

  constructor(private readonly dictionary: Dictionary) {}

  add(phrases: Vocabulary['phrases']): this {
    for (const role of Object.keys(ROLES) as Role[]) {
      for (const words of expandPhrases(phrases[role] ?? '')) this.addPhrase(words, role);
    }
    return this;
  }

  /** The message as one letter for each phrase: "I need to talk to an agent" is "WTA". */
  outline(steps: readonly Step[]): string {
    let outline = '';
    let previous: Role | undefined;
    for (let at = 0; at < steps.length;) {
      const step = steps[at];
      const phrase = longestPhrase(this.root, steps, at);
      if (typeof step === 'string') outline += step;
      else if (phrase) outline += ROLES[phrase.role];
      else outline += PEOPLE.has(previous) || previous === 'bot' ? QUALIFIER : ROLES.other;
      previous = phrase?.role;
      at = phrase?.end ?? at + 1;
    }
    return outline;
  }

  private addPhrase(words: readonly string[], role: Role): void {
    let node = this.root;
    for (const word of words) {
      this.dictionary.add(word, PEOPLE.has(role) || role === 'talk');
      const child = node.next?.get(word) ?? newNode();
      (node.next ??= new Map()).set(word, child);
      node = child;
    }
    node.role = role;
  }
}

function newNode(): Node {
  return { role: undefined, next: undefined };
}

function longestPhrase(node: Node, steps: readonly Step[], at: number): Phrase | undefined {
  let longest = node.role && { role: node.role, end: at };
  const step = steps[at];
  if (!node.next || typeof step !== 'object') return longest;
  for (const entry of step) {
    const child = node.next.get(entry);
    const phrase = child && longestPhrase(child, steps, at + 1);
    if (phrase && (!longest || phrase.end > longest.end)) longest = phrase;
  }
  return longest;
}
