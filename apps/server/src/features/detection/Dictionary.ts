const STEM_KEY_LENGTH = 3;
const MIN_LENGTH_FOR_SWAP = 4;
const MIN_LENGTH_FOR_SLIP = 7;
const HELD_LETTER = /(.)\1+/g;

/** Knows the vocabulary's words, and which of them a customer's word could stand for. */
export class Dictionary {
  private readonly words = new Set<string>();
  private readonly stemsByStart = new Map<string, string[]>();
  private readonly correctableByEnds = new Map<string, string[]>();

  add(entry: string, forgiveTypos: boolean): void {
    if (entry.endsWith('*')) {
      addLongestFirst(this.stemsByStart, entry.slice(0, STEM_KEY_LENGTH), entry.slice(0, -1));
      return;
    }
    this.words.add(entry);
    if (forgiveTypos && entry.length >= MIN_LENGTH_FOR_SWAP) {
      addLongestFirst(this.correctableByEnds, ends(entry), entry);
    }
  }

  /** The entries that `word` could be, the likeliest first. */
  lookUp(word: string): string[] {
    const entries = this.words.has(word) ? [word] : [];
    if (word.length < STEM_KEY_LENGTH) return entries;
    for (const stem of this.stemsByStart.get(word.slice(0, STEM_KEY_LENGTH)) ?? []) {
      if (word.startsWith(stem)) entries.push(`${stem}*`);
    }
    return entries.length > 0 || word.length < MIN_LENGTH_FOR_SWAP ? entries : this.correct(word);
  }

  private correct(word: string): string[] {
    const released = word.replace(HELD_LETTER, '$1');
    if (this.words.has(released)) return [released];
    const unswapped = word.slice(0, -2) + word.slice(-1) + word.slice(-2, -1);
    if (word.length > MIN_LENGTH_FOR_SWAP && this.correctable(unswapped).includes(unswapped))
      return [unswapped];
    return this.correctable(word).filter((entry) => isTypoOf(entry, word));
  }

  /** A different first or last letter usually makes a different word: "manage", "managed". */
  private correctable(word: string): readonly string[] {
    return this.correctableByEnds.get(ends(word)) ?? [];
  }
}

function ends(word: string): string {
  return word.charAt(0) + word.charAt(word.length - 1);
}

function addLongestFirst(index: Map<string, string[]>, key: string, word: string): void {
  const words = index.get(key) ?? [];
  if (words.includes(word)) return;
  index.set(
    key,
    words.concat(word).sort((a, b) => b.length - a.length),
  );
}

/** Two neighbouring letters swapped or, in a long word, one letter wrong, missing or added. */
function isTypoOf(entry: string, word: string): boolean {
  if (Math.abs(entry.length - word.length) > 1) return false;
  let at = 0;
  while (at < entry.length && entry[at] === word[at]) at++;
  const restIsSame = (entrySkip: number, wordSkip: number): boolean =>
    entry.slice(at + entrySkip) === word.slice(at + wordSkip);

  if (entry[at] === word[at + 1] && entry[at + 1] === word[at] && restIsSame(2, 2)) return true;
  if (entry.length < MIN_LENGTH_FOR_SLIP) return false;
  return restIsSame(1, 1) || restIsSame(1, 0) || restIsSame(0, 1);
}
