import type { Vocabulary } from '../roles';

export const english: Vocabulary = {
  verbLast: false,
  phrases: {
    human: `
      human[s] [being|beings], humam, humen, hooman, huamn, hman, humn,
      (real|live|actual|living|physical|proper|breathing|real life) (person|persons|people|human),
      (real|live|actual) (agent|agents|rep|representative|operator|advisor|adviser|staff|assistant),
      live (help|assistance|one|body), (someone|somebody|anyone|some one) (real|live|alive),
      human (help|assistance|interaction|contact|touch|intervention|response|reply|answer|chat|voice),
      human (assistant|service|handoff|handover), flesh and blood, with a (pulse|heartbeat)`,
    staff: `
      agent[s], agant, agen, agnt, ajent, aget, operator[s], operater, representative[s], rep[s],
      represent, advisor[s], adviser[s], attendant, associate, consultant, specialist, expert,
      technician, executive, officer, employee[s], staff [member], member of (staff|the team|your team),
      team (member|lead|leader), personnel, receptionist, reception, front desk, admin, administrator,
      moderator, manager[s], management, supervisor[s], superviser, superior[s], owner, concierge,
      your (boss|colleague|colleagues), the boss, higher up[s], salesperson, sales (person|team),
      [the] (person|someone|somebody|whoever is|whoever's) in charge,
      (someone|somebody) (higher|senior|more senior|in authority),
      (customer|costumer|client|cust) (service|services|care|support|relations|assistance),
      (tech|technical) support, support (team|staff|person|desk|guy), (help|service) desk,
      (billing|complaints|support|sales|service|fraud) (department|dept)`,
    someone: `
      someone [else], somebody [else], some (one|body), some1, sum1, anyone [else], anybody [else],
      any (one|body), any1, person, persn, preson, individual, support, (your|the) (team|people),
      colleague, assistant, department, sales, billing`,
    talk: `
      (talk|talking|speak|speaking|chat|chatting|converse|communicate) (to|with|w|2), talk, speak,
      speek, spk, tlk, tok to, spake, (have|having) a (word|chat|conversation), discuss [this|it] with,
      connect[ed], contact[ing], reach [out], call, phone (a|an|the), get (in touch|in contact|through),
      get (hold|a hold|ahold) of, put (me|us) (through|thru|in touch|in contact|on|onto),
      put (through|thru), (transfer|pass|switch|forward|redirect|direct|route|refer|patch) (me|us) (to|over|on|through),
      (transfer|forward|pass|hand|send|escalate) (this|my|the) (chat|call|case|conversation|issue|complaint|query),
      (be|get) (transferred|transfered|redirected), hand [me|this|it] (over|off), hand me to,
      escalate [this|it|me] to, deal with a[n]`,
    want: `
      want, wanna, wana, wnt, need[ed], require, request[ing], demand, prefer, rather, wish, insist,
      (would|i'd|we'd) (like|love|appreciate), get, give me, gimme, bring [in], find me, fetch,
      (can|could|may) (i|we) have, let me, lemme, (looking|waiting|asking|ask|asked) for, trying to,
      (transfer|switch|change|go|forward) to, (send|take) me to, kindly, plis, pleas, plese, plse`,
    help: `
      (help|assist|answer|serve|contact|message|text) (me|us), (help|assistance|answer|reply|hear) from,
      take over, (step|jump) in, join (the|this) (chat|conversation), (look|take a look) (at|into) (this|it|my),
      take a look, (handle|review|check|sort|deal with) (this|it), get back to me, (reply|respond) to me,
      (to|can|could|please) (help|assist|reply|respond|answer), on the (line|phone)`,
    present: `
      (is|are|isn't|aren't) there [no|not], there, available, availble, online, around, on duty,
      (do|don't) (you|u) have, have you got, free`,
    bot: `
      machine[s], computer, ai, a i, automation, (virtual|automated|ai|digital) (assistant|agent),
      (automated|automatic|auto|canned|scripted|bot|ai|robot) (reply|replies|response|responses|answer|answers|system),
      (automated|bot) message[s]`,
    enough: `
      (tired|sick) of, fed up [with], done with, enough [of|with], no more, (turn|switch) off, bypass,
      stop [sending|giving], get (rid of|past), instead of, rather than, done (talking|chatting)`,
    not: `no, not, don't, doesn't, didn't, won't, wouldn't, never, without, dnt, no longer, no thanks to`,
    aside: `
      (are|r) (you|u), you're, (you|u) (are|r), is (this|that|it), am i, i'm (a|an|the|not a),
      i am (a|an|the|not a), as (a|an), (sound|sounds|talk|seem|act|feel|feels) like, was, were, i'll,
      i will, we'll, we will, (thanks|thank you) for, after, (enjoyed|nice|loved), if (i'm|i am|i),
      (bot|robot|ai|machine|computer|chatbot) or`,
    own: `my, our, his, her, their, my own`,
    thanks: `thank u, thankyou, ty, cheers, bye, goodbye`,
    request: `
      (call|ring|phone) (me|us) (back|on|at|asap|now|today|tomorrow|urgently|when|please|pls),
      give (me|us) a (call|ring|callback), (want|need|request|like|get|arrange|schedule|book) a (callback|call back),
      (don't|do not) (want to|wanna) (talk|speak|chat) (to|with) (you|u),
      (want|need|like) this escalated`,
    alone: `
      (call|ring|phone|contact) (me|us), callback, call back, (transfer|connect) me, escalation,
      escalate [this|it] [issue|case|ticket|matter], escalate my ticket`,
    link: `
      and, but, or, so, because, cause, cuz, about, regarding, re, who, that, if, since, for, then,
      when, whom, no (i|just), otherwise`,
    filler: `
      a, an, the, any, some, one of, your, ur, another, other, different, this, these, i, i'm, im, am, me,
      we, us, you, u, to, with, of, from, in, on, at, by, is, are, be, do, can, could, may, would, will,
      just, really, actually, only, still, directly, now, right (now|away), asap, immediately, urgent,
      urgently, today, again, here, instead, already, yes, yeah, yo, hiya, sir, madam, maam, or not,
      good (morning|afternoon|evening), excuse me, (is it|if) possible, how (do|can), real, actual, live,
      damn, bloody, fucking, freaking, stupid, dumb, useless, senior, quick, quickly, am i able,
      i (was|am) (hoping|wondering) [if], if i (can|could), why (won't|don't)`,
    other: `
      (travel|estate|delivery|courier|cleaning|secret|free|user|insurance|letting|booking|customs|shipping|pickup) agent[s],
      (tour|mobile|network|phone|machine|forklift) operator[s], (password|task|file|package|device) manager,
      flight attendant, delivery (person|executive|staff), (in|per|one|the|that|this|wrong) person,
      human (resources|rights|hair|error|body|consumption), (someone|somebody) else's, someone's,
      (agent's|manager's|owner's|person's), (you|u|to|it|they|not|don't) support, contract, content`,
  },
};
