import { Dictionary } from './Dictionary';
import { isRequest } from './grammar';
import { Phrasebook, type Step } from './Phrasebook';
import { COMMA, FULL_STOP } from './roles';
import type { Token } from './tokenize';
import { VOCABULARIES } from './vocabulary';
import { BORROWED_PHRASES } from './vocabulary/borrowed';

const ENDS_SENTENCE = /[.!?。؟।]/;
const ENDS_CLAUSE = /[,;:()–—、،؛¿¡]/;

const dictionary = new Dictionary();
let languages: { phrasebook: Phrasebook; verbLast: boolean }[] | undefined;

/** Whether the message asks for a person in any language. No language is guessed: chats mix them. */
export function asksForPerson(text: string, tokens: readonly Token[]): boolean {
  // Built for the first message, so that start-up does not wait for it.
  languages ??= VOCABULARIES.map(({ phrases, verbLast }) => ({
    phrasebook: new Phrasebook(dictionary).add(BORROWED_PHRASES).add(phrases),
    verbLast,
  }));
  const steps = toSteps(text, tokens);
  return languages.some(({ phrasebook, verbLast }) =>
    isRequest(phrasebook.outline(steps), verbLast),
  );
}

function toSteps(text: string, tokens: readonly Token[]): Step[] {
  const steps: Step[] = [];
  for (const token of tokens) {
    const before = text[token.start - 1];
    const isDash = token.text === '-' && before === ' ';
    if (before === '\n') steps.push(COMMA);
    if (token.isWord) steps.push(dictionary.lookUp(token.text));
    else if (ENDS_SENTENCE.test(token.text)) steps.push(FULL_STOP);
    else if (ENDS_CLAUSE.test(token.text) || isDash) steps.push(COMMA);
  }
  return steps;
}
