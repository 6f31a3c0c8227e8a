import { expect, it } from 'vitest';
import { expandPhrases } from './expandPhrases';

it.each([
  ['(talk|speak) to, agent[s]', ['talk to', 'speak to', 'agent', 'agents']],
  ['[a] (rep[s]|boss)', ['rep', 'boss', 'reps', 'a rep', 'a boss', 'a reps']],
  ['Żyw* osob*', ['zyw* osob*']],
  ["don't", ['don t', 'dont']],
  ['转[接]', ['转', '转 接']],
  ['', []],
])('spells out %j', (list, phrases) => {
  const spelled = expandPhrases(list).map((words) => words.join(' '));
  expect(new Set(spelled)).toEqual(new Set(phrases));
});
