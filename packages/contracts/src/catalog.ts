import * as z from 'zod';

import type { Endpoint } from './endpoint';
import {
  choiceField,
  id,
  instant,
  nameField,
  optionalTextField,
  pageOf,
  pageQuery,
  searchField,
} from './fields';
import { limits } from './limits';
import { currencyField, priceField } from './money';

export const itemTypes = ['product', 'service'] as const;
export type ItemType = (typeof itemTypes)[number];

export const catalogItem = z.object({
  id,
  projectId: id,
  type: z.enum(itemTypes),
  name: z.string(),
  description: z.string(),
  price: z.string(),
  currency: z.string(),
  available: z.boolean(),
  photoUrl: z.string().nullable(),
  createdAt: instant,
  updatedAt: instant,
});
export type CatalogItem = z.infer<typeof catalogItem>;

export const catalogItemInput = z.object({
  type: choiceField(itemTypes),
  name: nameField(),
  description: optionalTextField(limits.description).optional(),
  price: priceField,
  currency: currencyField,
  available: z.boolean().optional(),
  photoUrl: optionalTextField(limits.url).nullish(),
});

const partner = z.object({
  id,
  projectId: id,
  name: z.string(),
  kind: z.string(),
  contactNote: z.string(),
  active: z.boolean(),
  createdAt: instant,
});
export type Partner = z.infer<typeof partner>;

export const partnerInput = z.object({
  name: nameField(),
  kind: nameField('Choose a kind.'),
  contactNote: optionalTextField(limits.note).optional(),
  active: z.boolean().optional(),
});

export const catalogQuery = pageQuery.extend({
  type: choiceField(itemTypes).optional(),
  q: searchField,
});

export const catalogEndpoints = {
  list: {
    method: 'GET',
    path: '/projects/:id/catalog-items',
    summary: 'Products and services',
    access: 'member',
    query: catalogQuery,
    response: pageOf(catalogItem),
  },
  create: {
    method: 'POST',
    path: '/projects/:id/catalog-items',
    summary: 'Add a product or service',
    access: 'member',
    body: catalogItemInput,
    response: catalogItem,
    creates: true,
  },
  get: {
    method: 'GET',
    path: '/catalog-items/:id',
    summary: 'One product or service',
    access: 'member',
    response: catalogItem,
  },
  update: {
    method: 'PATCH',
    path: '/catalog-items/:id',
    summary: 'Change the fields that are given',
    access: 'member',
    body: catalogItemInput.partial(),
    response: catalogItem,
  },
  remove: {
    method: 'DELETE',
    path: '/catalog-items/:id',
    summary: 'Delete an item; 409 `in_open_order` while an open order has it',
    access: 'member',
  },
} as const satisfies Record<string, Endpoint>;

export const partnerEndpoints = {
  list: {
    method: 'GET',
    path: '/projects/:id/partners',
    summary: "A project's partners",
    access: 'member',
    query: pageQuery.extend({ q: searchField }),
    response: pageOf(partner),
  },
  create: {
    method: 'POST',
    path: '/projects/:id/partners',
    summary: 'Add a partner',
    access: 'member',
    body: partnerInput,
    response: partner,
    creates: true,
  },
  get: {
    method: 'GET',
    path: '/partners/:id',
    summary: 'One partner',
    access: 'member',
    response: partner,
  },
  update: {
    method: 'PATCH',
    path: '/partners/:id',
    summary: 'Change the fields that are given',
    access: 'member',
    body: partnerInput.partial(),
    response: partner,
  },
  remove: {
    method: 'DELETE',
    path: '/partners/:id',
    summary: 'Delete a partner',
    access: 'member',
  },
} as const satisfies Record<string, Endpoint>;

export const uploadEndpoints = {
  create: {
    method: 'POST',
    path: '/uploads',
    summary: 'Upload a catalog photo',
    access: 'user',
    takesFile: true,
    response: z.object({ photoUrl: z.string() }),
    creates: true,
  },
  get: {
    method: 'GET',
    path: '/uploads/:uploadId',
    summary: 'A photo; its unguessable address is the proof',
    access: 'public',
    response: z.file().mime('image/jpeg'),
  },
} as const satisfies Record<string, Endpoint>;
