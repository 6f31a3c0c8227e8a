import { tokenize } from './tokenize';

const INNERMOST_GROUP = /\(([^()[\]]*)\)|\[([^()[\]]*)\]/;

/** Spells out a vocabulary list as phrases of folded words. A stem keeps its `*`. */
export function expandPhrases(list: string): string[][] {
  return list
    .split(',')
    .flatMap(expandGroups)
    .flatMap((phrase) => (phrase.includes("'") ? [phrase, phrase.replaceAll("'", '')] : phrase))
    .map(toWords)
    .filter((words) => words.length > 0);
}

function expandGroups(pattern: string): string[] {
  const group = INNERMOST_GROUP.exec(pattern);
  if (!group) return [pattern];
  const choices = (group[1] ?? `|${group[2]}`).split('|');
  return choices.flatMap((choice) => expandGroups(pattern.replace(group[0], choice)));
}

function toWords(phrase: string): string[] {
  return tokenize(phrase)
    .filter((token) => token.isWord)
    .map((token) => (phrase[token.end] === '*' ? `${token.text}*` : token.text));
}
