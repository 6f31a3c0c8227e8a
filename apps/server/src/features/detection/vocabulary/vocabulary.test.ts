import { expect, it } from 'vitest';
import { expandPhrases } from '../expandPhrases';
import { VOCABULARIES } from '.';

it('gives no phrase two roles in one language, once its accents are folded away', () => {
  const clashes = VOCABULARIES.flatMap(({ phrases }) => {
    const roles = new Map<string, string>();
    return Object.entries(phrases).flatMap(([role, list]) =>
      expandPhrases(list).flatMap((words) => {
        const phrase = words.join(' ');
        const earlier = roles.get(phrase) ?? role;
        roles.set(phrase, role);
        return earlier === role ? [] : `${phrase}: ${earlier} and ${role}`;
      }),
    );
  });
  expect(clashes).toEqual([]);
});

it('has no stem too short for the dictionary to find', () => {
  const words = VOCABULARIES.flatMap(({ phrases }) =>
    Object.values(phrases).flatMap(expandPhrases),
  );
  expect(words.flat().filter((word) => /^.{0,2}\*$/.test(word))).toEqual([]);
});
