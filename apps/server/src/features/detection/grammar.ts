import { COMMA, FULL_STOP, QUALIFIER, ROLES } from './roles';

// Every repetition in these patterns is bounded, which keeps the time linear in the message.
const { human, staff, someone, talk, want, help, present, bot, enough } = ROLES;
const { not, aside, own, thanks, request, alone, link, other } = ROLES;

const any = (...letters: string[]): string => `[${letters.join('')}]`;
const few = (...letters: string[]): string => `${any(...letters)}{0,5}`;
const some = (...letters: string[]): string => `${any(...letters)}{1,4}`;
const either = (...patterns: string[]): string => `(?:${patterns.join('|')})`;

const named = any(human, staff);
const person = some(human, staff, someone);
const unknown = any(other, QUALIFIER, own);
const unqualified = `(?!${few(human, staff, someone)}${QUALIFIER})`;
const sentenceStart = either('^', FULL_STOP);
const sentenceEnd = either('$', FULL_STOP);
const clauseStart = either('^', any(FULL_STOP, COMMA));
const clauseEnd = `(?=$|${any(FULL_STOP, COMMA, thanks)})`;
const partStart = either(clauseStart, link);
const partEnd = either(clauseEnd, link);

const REFUSALS_OF_THE_BOT = [
  // I don't want to talk to a stupid bot
  `(?<!${aside})${any(not, enough)}(?:${some(want, talk)}${unknown}?)?${bot}(?!${QUALIFIER})`,
  // бот не нужен
  `${bot}${few(want, talk)}${either(enough, not + some(want))}${clauseEnd}`,
];
const VERB_LAST_REFUSALS_OF_THE_BOT = [
  // bot se baat nahi karni
  `(?<!${aside})${bot}${few(want, talk)}${any(not, enough)}(?!${unknown})`,
];

const NON_REQUESTS = [
  // my manager
  `${own}${some(staff, someone)}`,
  // I don't need to talk to an agent; are you a real person
  `${any(not, aside)}${few(want, talk, present)}(?:${want}${help}|${talk}${unknown})?` +
    some(human, staff, someone, request, alone),
  // agent not needed
  `${person}${few(want, talk)}${not}${few(want, talk)}${clauseEnd}`,
];
const VERB_LAST_NON_REQUESTS = [
  // agent se baat ho gayi
  `${some(human, staff, someone, request, alone)}${few(want, talk)}${any(not, aside)}`,
];

const REQUESTS = [
  request,
  // put me through to a billing agent; talk to someone
  `${talk}${unknown}?${named}`,
  `${talk}${few(want)}${person}`,
  // is there anyone who I can talk to
  `${either(clauseStart, want, present)}${person}${few(want, present, link)}${talk}`,
  // I need a manager; I'd prefer a proper competent human
  `${want}${named}${unqualified}`,
  `${any(want, talk, present)}${unknown}{0,2}${human}${unqualified}`,
  // agent please
  `${named}${some(want)}${partEnd}`,
  `${clauseStart}${some(human, staff)}${want}`,
  // Operator!
  `${sentenceStart}${few(want, COMMA)}${named}${few(human, staff, someone, help, thanks, COMMA)}${sentenceEnd}`,
  `${clauseStart}${human}${few(human, staff, someone, help)}${clauseEnd}`,
  `^${few(want, COMMA, FULL_STOP)}${person}${few(want, COMMA, FULL_STOP)}$`,
  // agent agent agent
  `${named}{3}`,
  // please call me; have someone call me
  `${either(partStart, want, person)}${alone}${few(want)}${partEnd}`,
  // is an agent available; anyone there?
  `${either(present + named, named + present)}${few(human, staff, present, want)}${partEnd}`,
  `${partStart}${few(want)}${either(present + person, person + present)}${few(present, want)}${clauseEnd}`,
  // can a manager look at this; help from an agent; I need someone to help me
  `${named}${few(want, link)}${help}`,
  `${help}${named}${unqualified}`,
  `${any(want, present)}${person}${few(want, present, link)}${help}${few(want)}${clauseEnd}`,
];
const VERB_LAST_REQUESTS = [
  // kisi se baat karao
  `${either(named + unknown, person)}${few(want)}${talk}`,
  // temsilci istiyorum
  `${named}${want}`,
];

function compile(
  refusals: string[],
  nonRequests: string[],
  requests: string[],
): (outline: string) => boolean {
  const refusal = new RegExp(either(...refusals));
  const nonRequest = new RegExp(either(...nonRequests), 'g');
  const anyRequest = new RegExp(either(...requests));
  return (outline) => refusal.test(outline) || anyRequest.test(outline.replace(nonRequest, other));
}

const isVerbFirstRequest = compile(REFUSALS_OF_THE_BOT, NON_REQUESTS, REQUESTS);
const isVerbLastRequest = compile(
  [...REFUSALS_OF_THE_BOT, ...VERB_LAST_REFUSALS_OF_THE_BOT],
  [...NON_REQUESTS, ...VERB_LAST_NON_REQUESTS],
  [...REQUESTS, ...VERB_LAST_REQUESTS],
);

/** Whether a message's outline, one role letter for each phrase, has the shape of a request. */
export function isRequest(outline: string, verbLast: boolean): boolean {
  return verbLast ? isVerbLastRequest(outline) : isVerbFirstRequest(outline);
}
