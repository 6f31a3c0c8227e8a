import { limits, shorten, toOneLine } from '@shopbell/contracts';

import { fold } from '../../core/text/fold';

/** How many characters may stand before the match, so that it shows in a narrow row. */
const LEAD = 30;

/** The part of a message around the place where the folded needle stands. */
export function matchedLine(text: string, needle: string): string {
  const line = toOneLine(text.split('\n').find((each) => fold(each).includes(needle)) ?? text);
  const foldedIndex = fold(line).indexOf(needle);
  if (foldedIndex <= 2 * LEAD) return shorten(line, limits.preview);

  // Folding changes lengths, so the place in the original is found by halving.
  const characters = Array.from(line);
  let [low, high] = [0, characters.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (fold(characters.slice(0, middle).join('')).length < foldedIndex) low = middle + 1;
    else high = middle;
  }
  return shorten(`…${characters.slice(Math.max(0, low - LEAD)).join('')}`, limits.preview);
}
