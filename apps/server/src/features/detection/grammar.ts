import { COMMA, FULL_STOP, QUALIFIER, ROLES } from './roles';

// Every repetition is bounded, which keeps the time linear in the message.
const any = (...patterns: string[]): string => `(?:${patterns.join('|')})`;
const maybe = (...patterns: string[]): string => `${any(...patterns)}?`;
const few = (...patterns: string[]): string => `${any(...patterns)}{0,5}`;
const some = (...patterns: string[]): string => `${any(...patterns)}{1,4}`;
const notAfter = (...patterns: string[]): string => `(?<!${any(...patterns)})`;
const notBefore = (...patterns: string[]): string => `(?!${any(...patterns)})`;

const { human, staff, someone, please, help, respond, present, bot, machine } = ROLES;
const { enough, not, aside, being, own, thanks, request, alone, transfer, link, other } = ROLES;
const want = any(ROLES.want, please);
const talk = any(ROLES.talk, transfer);
const named = any(human, staff);
const person = some(human, staff, someone);
const unknown = any(other, QUALIFIER, own);
const unqualified = notBefore(few(human, staff, someone) + QUALIFIER);
const refusing = any(not + some(want), want + not, enough);

const sentenceStart = any('^', FULL_STOP);
const sentenceEnd = any('$', FULL_STOP);
const clauseStart = any(sentenceStart, COMMA);
const clauseEnd = `(?=${any(sentenceEnd, COMMA, thanks)})`;
const partStart = any(clauseStart, link);
const partEnd = any(clauseEnd, link);

interface Grammar {
  /** Turning the AI down, which is a request whatever else the message says. */
  refusals: string[];
  /** Mentions of a person that ask for none. They are blanked before `requests` are sought. */
  mentions: string[];
  requests: string[];
}

const EVERY_LANGUAGE: Grammar = {
  refusals: [
    // no bots; I don't want to talk to a stupid bot
    notAfter(being) +
      any(not + few(talk), refusing + few(talk) + maybe(unknown)) +
      bot +
      unqualified,
    // tired of talking to a machine
    refusing + any(talk + machine, machine + talk),
    // бот не нужен
    bot + few(want, talk) + any(enough, not + some(want)) + clauseEnd,
  ],
  mentions: [
    // my manager
    own + some(staff, someone),
    // are you a real person
    being + maybe(not) + person,
    // I don't need to talk to an agent; I was talking to someone
    any(not, aside + few(present)) +
      few(ROLES.want, talk, respond) +
      any(maybe(ROLES.want + help, talk + unknown) + any(person, request, alone), transfer),
    // agent not needed
    person + few(want, talk) + not + few(want, talk) + clauseEnd,
  ],
  requests: [
    request,
    // talk to someone; transfer me to a refunds agent
    talk + any(few(want) + person, unknown + named),
    // is there anyone who I can talk to
    any(clauseStart, want, present) + maybe(link) + person + few(want, present, link) + talk,
    // is there someone in the office that I can call
    present + person + unknown + few(want, link) + talk + partEnd,
    // I need a manager
    want + named + unqualified,
    // I'd prefer a properly trained human
    any(want, talk, present) + maybe(unknown, link) + maybe(unknown) + human + unqualified,
    human + unknown + maybe(unknown) + any(talk, help, respond),
    // I need a person
    partStart + some(want) + person + few(want) + clauseEnd,
    // agent please
    named + please + partEnd,
    clauseStart + some(named) + any(please, some(want) + clauseEnd),
    // Operator!
    sentenceStart + few(want, COMMA) + person + few(want, COMMA) + sentenceEnd,
    sentenceStart + few(COMMA) + named + few(named, someone, thanks, COMMA) + sentenceEnd,
    clauseStart + human + few(named, someone) + clauseEnd,
    named + named + named,
    // please call me; have someone call me
    any(partStart, want) + any(alone, transfer) + few(want) + partEnd,
    any(person + few(want, link) + alone, alone + person),
    // is an agent available
    any(present + named, named + present) + few(named, present, want) + partEnd,
    // anyone there?
    partStart +
      few(want, present) +
      any(present + person, person + present) +
      few(present, want) +
      clauseEnd,
    // can a manager look at this; help from an agent
    named + few(want, link) + help,
    help + any(named + unqualified, person + partEnd),
    // I need someone to help me
    any(want, present) + person + few(want, present, link) + help + few(want) + clauseEnd,
    // can someone from the shop reply
    person + maybe(other) + few(want, present, link) + respond,
    respond + person + few(want, present) + partEnd,
  ],
};

const VERB_LAST: Grammar = {
  refusals: [
    // bot se baat nahi karni
    notAfter(being) +
      any(bot + few(want, talk), machine + talk) +
      any(enough, not + notBefore(unknown)),
  ],
  mentions: [
    // agent se baat ho gayi
    any(person, request, alone) + few(want, talk) + any(not, aside),
  ],
  requests: [
    // kisi se baat karao
    any(named + unknown, person) + few(want) + talk,
    // ich möchte mit jemandem über die Rechnung sprechen
    want + person + any(link + some(unknown), unknown) + talk,
    // temsilci istiyorum
    named + want,
  ],
};

function compile(...grammars: Grammar[]): (outline: string) => boolean {
  const join = (part: keyof Grammar): string => any(...grammars.flatMap((rules) => rules[part]));
  const refusals = new RegExp(join('refusals'));
  const mentions = new RegExp(join('mentions'), 'g');
  const requests = new RegExp(join('requests'));
  return (outline) => refusals.test(outline) || requests.test(outline.replace(mentions, other));
}

const isVerbFirstRequest = compile(EVERY_LANGUAGE);
const isVerbLastRequest = compile(EVERY_LANGUAGE, VERB_LAST);

/** Whether a message's outline, one role letter for each phrase, has the shape of a request. */
export function isRequest(outline: string, verbLast: boolean): boolean {
  return verbLast ? isVerbLastRequest(outline) : isVerbFirstRequest(outline);
}
