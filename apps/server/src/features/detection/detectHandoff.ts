import { asksForPerson } from './asksForPerson';
import { matchKeyword } from './matchKeyword';
import { tokenize } from './tokenize';

export type Detection =
  { kind: 'keyword'; keyword: string; matchedText: string } | { kind: 'request' };

/** Why a customer's message should go to a person, or null when the AI may answer it. */
export function detectHandoff(text: string, keywords: readonly string[]): Detection | null {
  const tokens = tokenize(text);
  const match = matchKeyword(text, tokens, keywords);
  if (match) return { kind: 'keyword', ...match };
  return asksForPerson(text, tokens) ? { kind: 'request' } : null;
}
