const NON_ASCII = /[\u0080-\uffff]/;
const UNEVEN_SPACE = /\s{2,}|[^\S ]/g;
const APOSTROPHES = /[‘’´]/g;
// Normalising takes time quadratic in a run of marks, and no script needs more than 30 in a row.
const PILED_MARKS = /([\p{M}\uff9e\uff9f]{30})[\p{M}\uff9e\uff9f]+/gu;

// Marks that writers freely leave out: Latin, Greek and Cyrillic accents, Arabic and Hebrew vowel
// points, and the Devanagari nukta. Marks of other scripts spell the word, as does the breve of й.
const OPTIONAL_MARKS = /(?=\p{M})[\u0300-\u06ff](?<!и\u0306)|\u093c/gu;
const INVISIBLE_OR_TATWEEL = /[\p{Default_Ignorable_Code_Point}\u0640]/gu;

// Letters that Unicode does not decompose, though people type them as their plain neighbours.
const PLAIN_LETTERS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
  ʼ: "'",
  '\u0671': '\u0627', // alef wasla → alef
  '\u0629': '\u0647', // teh marbuta → heh
  '\u0649': '\u064a', // alef maksura → yeh
  '\u06cc': '\u064a', // Persian yeh → yeh
  '\u06a9': '\u0643', // Persian kaf → kaf
  '\u0901': '\u0902', // chandrabindu → anusvara
  '\u0e4d\u0e32': '\u0e33', // Thai and Lao "am", which decomposes but never recomposes
  '\u0ecd\u0eb2': '\u0eb3',
};
const VARIANT_LETTERS = new RegExp(Object.keys(PLAIN_LETTERS).join('|'), 'g');

/**
 * The form in which text is compared: without case, accents, width, invisible characters or uneven
 * white space. Punctuation stays. The result is for matching, never for display.
 */
export function fold(text: string): string {
  const folded = NON_ASCII.test(text) ? foldUnicode(text) : text.toLowerCase();
  return folded.replace(UNEVEN_SPACE, ' ').trim();
}

function foldUnicode(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .replace(PILED_MARKS, '$1')
    .normalize('NFKD')
    .toLowerCase()
    .replace(INVISIBLE_OR_TATWEEL, '')
    .replace(OPTIONAL_MARKS, '')
    .replace(VARIANT_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC');
}
