/** The parts that a phrase can play in a request, and the letter that stands for each. */
export const ROLES = {
  /** Unmistakably a person as opposed to the AI: "real person", "live agent". */
  human: 'H',
  /** A job or a department: "agent", "manager", "customer service". */
  staff: 'A',
  /** Could be anybody, so it needs stronger evidence: "someone", "a person". */
  someone: 'S',
  /** Speaking or being connected: "talk to", "put me through". */
  talk: 'T',
  /** Being connected, where it goes without saying to whom: "transfer me". */
  transfer: 'F',
  /** Wishing or asking: "need", "get me". */
  want: 'W',
  please: 'Z',
  /** What the person is wanted for: "help me", "take over". */
  help: 'K',
  /** What the AI is not doing, so that even "someone" means a person: "get back to me". */
  respond: 'V',
  /** Being there: "is there", "available". */
  present: 'E',
  /** The AI: "bot", "automated replies". */
  bot: 'B',
  /** The AI only when it is being talked to: "machine", "computer". */
  machine: 'C',
  /** Having had enough of something: "tired of", "turn off". */
  enough: 'R',
  /** Negation: "don't", "no need". */
  not: 'N',
  /** Makes it a report, a plan or a job for others: "I was", "I will", "the courier". */
  aside: 'P',
  /** Describes people rather than asks for one: "are you", "I am the", "how many". */
  being: 'I',
  /** Makes the person the customer's own: "my" manager. */
  own: 'M',
  thanks: 'G',
  /** A whole request, wherever it stands: "call me back". */
  request: 'Q',
  /** A request only when its clause says nothing else: "call me", but not "call me Sam". */
  alone: 'L',
  /** Starts another part of the sentence: "because", "about". */
  link: ';',
  /** Skipped: articles, pronouns, greetings. */
  filler: '',
  /** Looks like one of the above and is not: "travel agent". Unknown words count as this. */
  other: 'x',
} as const;

/** An unknown word straight after a person, which may change its meaning: "agent fee". */
export const QUALIFIER = 'y';
export const COMMA = ',';
export const FULL_STOP = '!';

export type Role = keyof typeof ROLES;

/**
 * The words of one language. Each role is a list of phrases parted by commas, in which `(a|b)` is
 * a choice, `[a|b]` is optional and `stem*` takes any ending. Where phrases overlap in a message
 * the longest wins, which is how "no puedo" escapes being read as "no".
 */
export interface Vocabulary {
  /** Whether the verb may follow the person: "agent se baat karao". */
  verbLast: boolean;
  /** Whether an unknown word straight after a noun usually forms a compound: "agent fee". */
  stacksNouns: boolean;
  phrases: Readonly<Partial<Record<Role, string>>>;
}
