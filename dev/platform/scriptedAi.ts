import { setTimeout as pause } from 'node:timers/promises';

import { formatMoney, type Api, type CatalogItem } from '@shopbell/contracts';

/** An answer for the customer, or the reason why a person should give one. */
type Thought = { text: string } | { reason: string };

const THINKING_MS = 700;

export const cakeJourney = {
  key: 'cake-order',
  body: { name: 'Cake order', trigger: 'A customer asks about a cake' },
};

export function holdingLine(opensAt: string | undefined): string {
  return opensAt
    ? 'We are closed right now. Someone from the team will answer when we open.'
    : 'One moment, I am getting someone from the team.';
}

export async function itemsOnSale(api: Api['platform']): Promise<CatalogItem[]> {
  const { items } = await api.getCatalog({ query: { limit: 100 } });
  return items.filter(({ available }) => available);
}

/** Stands in for a language model, with a few rules over what Shopbell knows of the shop. */
export async function think(api: Api['platform'], question: string): Promise<Thought> {
  const [project] = await Promise.all([api.getProject(), pause(THINKING_MS)]);
  const bakesCakes = project.journeys.some(
    ({ key, enabled }) => key === cakeJourney.key && enabled,
  );

  if (/allerg/i.test(question)) return { reason: 'The AI does not answer allergy questions.' };
  if (/\bcakes?\b/i.test(question) && bakesCakes) {
    return { text: 'We would love to bake it. For which day, and for how many people?' };
  }
  if (/\b(open|closed?|hours)\b/i.test(question)) {
    return { text: project.opensAt ? 'Sorry, we are closed right now.' : 'Yes, we are open now.' };
  }
  if (/\b(sell|menu|prices?|costs?|much|buy)\b/i.test(question)) {
    const offers = (await itemsOnSale(api))
      .slice(0, 3)
      .map(({ name, price, currency }) => `${name} (${formatMoney(price, currency)})`)
      .join(', ');
    return { text: offers ? `Today we have ${offers}.` : 'Our catalog is still empty.' };
  }
  if (/\bthank/i.test(question)) return { text: 'You are welcome!' };
  return { text: `Hello from ${project.name}! Ask me what we sell, or whether we are open.` };
}
