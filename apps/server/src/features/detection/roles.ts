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
  /** Wishing or asking: "need", "get me", "please". */
  want: 'W',
  /** What the person is wanted for: "help me", "take over". */
  help: 'K',
  /** Being there: "is there", "available". */
  present: 'E',
  /** The AI: "bot", "automated replies". */
  bot: 'B',
  /** Having had enough of something: "tired of", "turn off". */
  enough: 'R',
  /** Negation: "don't", "no need". */
  not: 'N',
  /** Turns a request into a report or a question about the AI: "I was", "are you". */
  aside: 'P',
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
  phrases: Readonly<Partial<Record<Role, string>>>;
}
