import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { call } from './rawCall';
import type { Shop } from './world';

export function addItem({ id, admin }: Shop, fields = {}) {
  const body = { type: 'product', name: 'Rye loaf', price: '4.20', currency: 'EUR', ...fields };
  return admin.api.catalog.create({ id, body });
}

/** Orders one of each item, or its `qty`. */
export function orderOf(shop: Shop, wanted: { id: string; qty?: unknown }[], fields = {}) {
  const items = wanted.map(({ id, qty = 1 }) => ({ catalogItemId: id, qty }));
  return shop.platform.placeOrder({
    body: { externalId: randomUUID(), customerName: 'Tom', items, ...fields },
  });
}

export const plainPicture = (width = 8, height = 8, background = 'red') =>
  sharp({ create: { width, height, channels: 3, background } });

export function photoForm(bytes: Uint8Array | string) {
  const form = new FormData();
  form.set('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export const upload = (url: string, person: { token: string }, bytes: Uint8Array | string) =>
  call(url, 'POST /uploads', person.token, photoForm(bytes));
