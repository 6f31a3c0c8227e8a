// With the u flag, this range matches only a surrogate that has lost its pair.
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;
const VISIBLE = /[^\s\u200B-\u200F\u2060\u3164\u2800]/;

/** Removes what PostgreSQL cannot store. */
export function cleanText(text: string): string {
  return text.replaceAll('\0', '').replace(LONE_SURROGATES, '\uFFFD');
}

export function isBlank(text: string): boolean {
  return !VISIBLE.test(text);
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function fitsLength(text: string, max: number): boolean {
  // A code point takes one or two units, so most lengths need no counting.
  return text.length <= max || (text.length <= 2 * max && countCodePoints(text) <= max);
}

export function shorten(text: string, max: number): string {
  if (fitsLength(text, max)) return text;
  const kept = Array.from(text.slice(0, 2 * max)).slice(0, max - 1);
  return `${kept.join('')}…`;
}

export function toOneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
