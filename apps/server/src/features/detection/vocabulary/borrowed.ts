import type { Vocabulary } from '../roles';

/** English that customers drop into every language. A language's own list overrides it. */
export const BORROWED_PHRASES: Vocabulary['phrases'] = {
  human: `human [agent], live (agent|chat|support), livechat, real person`,
  staff: `customer (service|care|support), call (center|centre), helpdesk`,
  please: `please, pls, plz`,
  bot: `bot[s], chatbot[s], chat bot, robot[s], chatgpt`,
  thanks: `thanks, thank you, thx`,
  filler: `hi, hello, hey, ok, okay, sorry`,
};
