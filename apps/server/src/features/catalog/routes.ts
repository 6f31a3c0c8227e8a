import { endpoints } from '@shopbell/contracts';

import { readFile } from '../../core/http/input';
import { created, route, type Route } from '../../core/http/route';
import { createItem, deleteItem, listItems, readItem, updateItem } from './items';
import { createPartner, deletePartner, listPartners, readPartner, updatePartner } from './partners';
import { admitUploader, servePhoto, storePhoto } from './photos';

const { catalog, partners, uploads } = endpoints;

export const catalogRoutes: Route[] = [
  route(catalog.list, (staff, { query }) => listItems(staff, query)),
  route(catalog.create, (staff, { body }) => created(createItem(staff, body))),
  route(catalog.get, (staff, { params }) => readItem(staff, params.id)),
  route(catalog.update, (staff, { params, body }) => updateItem(staff, params.id, body)),
  route(catalog.remove, (staff, { params }) => deleteItem(staff, params.id)),

  route(partners.list, (staff, { query }) => listPartners(staff, query)),
  route(partners.create, (staff, { body }) => created(createPartner(staff, body))),
  route(partners.get, (staff, { params }) => readPartner(staff, params.id)),
  route(partners.update, (staff, { params, body }) => updatePartner(staff, params.id, body)),
  route(partners.remove, (staff, { params }) => deletePartner(staff, params.id)),

  route(uploads.create, async ({ services, user }, { http }) => {
    await admitUploader(services, user);
    return created(storePhoto(services, await readFile(http)));
  }),
  route(uploads.get, ({ services }, { params }) => servePhoto(services, params.uploadId)),
];
