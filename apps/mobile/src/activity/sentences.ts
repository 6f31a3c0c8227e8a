import { formatMoney, type ActivityAction, type ActivityEntry } from '@shopbell/contracts';
import type { IconName, Tone } from '@shopbell/design';

// {A} is who acted, {T} the target and {D} the detail. The first of {A} and {T} is set in bold.
const wordings: Record<ActivityAction, [sentence: string, icon: IconName, tone?: Tone]> = {
  'conversation.started': ['{T} started a chat', 'messages-square'],
  'conversation.keyword_matched': ['{T} wrote “{D}”', 'concierge-bell', 'waiting'],
  'conversation.human_requested': ['{T} asked for a human', 'concierge-bell', 'waiting'],
  'conversation.handed_off': ['The AI handed {T} off: {D}', 'concierge-bell', 'waiting'],
  'conversation.released': ['{T} is waiting again. {D}', 'concierge-bell', 'waiting'],
  'conversation.taken': ['{A} took over {T}', 'hand'],
  'conversation.returned': ['{A} returned {T} to the AI', 'bot'],
  'conversation.closed': ['{A} closed the chat with {T}', 'circle-check'],
  'conversation.reopened': ['{A} reopened the chat with {T}', 'rotate-ccw'],
  'conversation.reply_failed': ['A reply to {T} failed: {D}', 'triangle-alert', 'danger'],
  'conversation.reply_retried': ['{A} retried a reply to {T}', 'refresh-cw'],
  'order.created': ['New order {T} · {D}', 'receipt-text'],
  'order.confirmed': ['{A} confirmed order {T}', 'check'],
  'order.fulfilled': ['{A} fulfilled order {T}', 'check'],
  'order.closed': ['{A} closed order {T}', 'check'],
  'order.cancelled': ['{A} cancelled order {T}: {D}', 'circle-x'],
  'alert.acknowledged': ['{A} acknowledged “{T}”', 'bell'],
  'catalog_item.created': ['{A} added {T} to the catalog', 'store'],
  'catalog_item.updated': ['{A} edited {T}', 'store'],
  'catalog_item.marked_available': ['{A} marked {T} available', 'store'],
  'catalog_item.marked_unavailable': ['{A} marked {T} unavailable', 'store'],
  'catalog_item.deleted': ['{A} deleted {T} from the catalog', 'store'],
  'partner.created': ['{A} added the partner {T}', 'handshake'],
  'partner.updated': ['{A} edited the partner {T}', 'handshake'],
  'partner.deleted': ['{A} deleted the partner {T}', 'handshake'],
  'journey.registered': ['{A} registered the journey {T}', 'route'],
  'journey.updated': ['{A} changed the journey {T}', 'route'],
  'journey.enabled': ['{A} turned on the journey {T}', 'route'],
  'journey.disabled': ['{A} turned off the journey {T}', 'route'],
  'channel.created': ['{A} added the channel {T}', 'plug'],
  'channel.updated': ['{A} edited the channel {T}', 'plug'],
  'channel.connected': ['{T} is connected again', 'plug'],
  'channel.disconnected': ['{T} is disconnected', 'plug', 'danger'],
  'member.invited': ['{A} invited {T}', 'users'],
  'member.promoted': ['{A} made {T} a super admin', 'users'],
  'member.demoted': ['{A} took the super admin role from {T}', 'users'],
  'member.removed': ['{A} removed {T}', 'users'],
  'project.created': ['{A} created {T}', 'folder'],
  'project.settings_updated': ['{A} changed the settings', 'settings'],
  'project.key_created': ['{A} made a new API key', 'key-round'],
  'project.webhook_set': ['{A} set the webhook', 'plug'],
  'project.archived': ['{A} archived the project', 'archive'],
  'project.restored': ['{A} restored the project', 'archive-restore'],
};

// Inside a chat there is no need to name its customer.
const threadWordings: Partial<Record<ActivityAction, string>> = {
  'conversation.keyword_matched': 'Handed off for “{D}”',
  'conversation.human_requested': 'Handed off on request',
  'conversation.handed_off': 'Handed off by the AI: {D}',
  'conversation.released': 'Back in handoff: {D}',
  'conversation.taken': '{A} took over',
  'conversation.returned': '{A} returned it to the AI',
  'conversation.closed': '{A} closed the chat',
  'conversation.reopened': '{A} reopened the chat',
};

interface Sentence {
  before: string;
  subject: string;
  after: string;
  icon: IconName;
  tone?: Tone;
}

function fill(wording: string, entry: ActivityEntry, userId: string): string {
  const { action, actorId, actorName, targetName } = entry;
  const nobody = action === 'conversation.reopened' ? 'A new message' : 'The platform';
  const detail = entry.detail ?? '';
  const [amount = '', currency = ''] = detail.split(' ');
  const parts = {
    A: actorId === userId ? 'You' : (actorName ?? nobody),
    T: targetName,
    D: action === 'order.created' ? formatMoney(amount, currency) : detail,
  };
  return wording.replace(/\{([ATD])\}/g, (_, name: keyof typeof parts) => parts[name]);
}

export function describeActivity(entry: ActivityEntry, userId: string): Sentence {
  // A newer server may know actions that this version of the app does not.
  const [wording, icon, tone] = wordings[entry.action] ?? ['{A} changed {T}', 'history'];
  const [before = '', subject = '', after = ''] = wording
    .split(/(\{[AT]\})(.*)/)
    .map((part) => fill(part, entry, userId));
  return { before, subject, after, icon, tone };
}

export function describeInThread(entry: ActivityEntry, userId: string): string {
  return fill(threadWordings[entry.action] ?? '{A} changed the chat', entry, userId);
}
