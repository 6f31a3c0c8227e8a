import type { ChannelKind } from '@shopbell/contracts';

/** The people that the user can play, each with the channel they use in the sample bakery. */
export const usualChannels = {
  'Tom Becker': 'whatsapp',
  'Lucía Ortega': 'instagram',
  'Amira Khalil': 'messenger',
  'Mei Tanaka': 'whatsapp',
  'Priya Nair': 'instagram',
  'João Reis': 'whatsapp',
  'Erik Lund': 'messenger',
  'Chloé Martin': 'instagram',
  'Kwame Mensah': 'whatsapp',
  'Zofia Nowak': 'messenger',
  'Deniz Aydın': 'whatsapp',
  'Giulia Conti': 'instagram',
  'Omar Haddad': 'whatsapp',
  'Linh Tran': 'messenger',
  'Noah Fischer': 'whatsapp',
} satisfies Record<string, ChannelKind>;

export type CustomerName = keyof typeof usualChannels;

export const customerNames = Object.keys(usualChannels) as CustomerName[];
