import type { CustomerName } from './customers';

export const catalog = {
  Delivery: { type: 'service', price: '6.00', description: 'Within five kilometres' },
  'Baking class': { type: 'service', price: '45.00', description: 'Saturdays, three hours' },
  'Rye loaf': { type: 'product', price: '4.80', description: 'Dark, with caraway' },
  'Birthday cake': { type: 'product', price: '38.00', description: 'With a name in icing' },
  'Cinnamon bun': { type: 'product', price: '2.50', description: 'Warm until about ten' },
  'Lemon tart': { type: 'product', price: '22.00', description: 'Serves eight' },
  'Sourdough loaf': { type: 'product', price: '5.50', description: 'Baked every morning' },
} as const;

export type Basket = Partial<Record<keyof typeof catalog, number>>;

export const partners = [
  { name: 'Mill & Stone', kind: 'Supplier', contactNote: 'Order flour by Thursday' },
  { name: 'Pedal Post', kind: 'Courier', contactNote: 'Collects at 11:00 and 15:00' },
];

export const journeys = [
  { key: 'welcome', body: { name: 'Welcome', trigger: 'A customer writes for the first time' } },
  {
    key: 'opening-hours',
    body: { name: 'Opening hours', trigger: 'A customer asks when we open' },
  },
];

/** Chats of earlier days that the AI handled alone, oldest first. */
export const quietChats: [name: CustomerName, question: string, answer: string][] = [
  ['Noah Fischer', 'Do you take cards?', 'Yes, cards and cash.'],
  ['Linh Tran', 'Is the sourdough vegan?', 'It is: only flour, water and salt.'],
  ['Omar Haddad', 'هل لديكم توصيل؟', 'نعم، ضمن خمسة كيلومترات.'],
  ['Giulia Conti', 'Is there room in the baking class?', 'Three places are left on Saturday.'],
  ['Deniz Aydın', 'Can I park nearby?', 'There are two spaces behind the shop.'],
  ['Zofia Nowak', 'Can you slice a loaf for me?', 'Of course. Just ask at the counter.'],
  ['Kwame Mensah', 'Twelve cinnamon buns for the office, please', 'Done. We will bring them over.'],
  ['Chloé Martin', 'Two places in the baking class, please', 'You are booked. See you there!'],
];
