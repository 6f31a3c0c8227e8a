import { test as base, expect, type Page } from '@playwright/test';

import { startProductionServer, type ProductionServer } from '../support/productionServer';
import type { Shop } from '../support/world';

// Chromium itself reports every refused or cut request, which several tests bring about on purpose.
const NETWORK_NOISE = /Failed to load resource|WebSocket connection to|Push API in incognito/;

/** A page, with the app's controls found as a screen reader finds them. */
export function asPhone(page: Page) {
  const byRole = (role) => (name: string | RegExp) => page.getByRole(role, { name, exact: true });
  const button = byRole('button');
  return Object.assign(page, {
    button,
    heading: byRole('heading'),
    field: byRole('textbox'),
    toggle: byRole('switch'),
    chip: (name: string) => page.getByRole('radio', { name }),
    picker: byRole('combobox'),
    text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),
    alert: (text: string | RegExp) => page.getByRole('alert').filter({ hasText: text }),
    dialog: page.getByRole('dialog'),
    thread: page.getByRole('log'),
    push: (name: string | RegExp) => button(name).click(),
    choose: (name: string) =>
      page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
    async reply(text: string) {
      await byRole('textbox')('Reply').fill(text);
      await button('Send').click();
    },
    setOffline: (isOffline: boolean) => page.context().setOffline(isOffline),
    installed: () =>
      expect
        .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
        .toBe('activated'),
    tray: () =>
      page.evaluate(async () => {
        const entries = await (await navigator.serviceWorker.ready).getNotifications();
        return entries.map(({ title, body, silent }) => ({ title, body, silent }));
      }),
    storedKeys: () =>
      page.evaluate(async () => {
        const result = (request) =>
          new Promise((done) => (request.onsuccess = () => done(request.result)));
        const database = await result(indexedDB.open('shopbell'));
        const [store] = database.objectStoreNames;
        return (await result(database.transaction(store).objectStore(store).getAllKeys())).join(
          '\n',
        );
      }),
  });
}

export type Phone = ReturnType<typeof asPhone>;

export async function signIn(world: ProductionServer, phone: Phone, email: string) {
  await phone.field('Email').fill(email);
  const code = await world.readCode(email, () => phone.push('Sign in with email'));
  await phone.field('Six-digit code').fill(code);
  await phone.push('Sign in');
  await expect(phone.field('Six-digit code')).toBeHidden();
}

interface Fixtures {
  world: ProductionServer;
  shop: Shop;
  /** Opens the app in a browser of its own and, given a person, signs them in. */
  open(person?: { email: string }, path?: string, options?: object): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async world({}, use) {
    const world = await startProductionServer();
    await use(world);
    await world.end();
  },
  shop: async ({ world }, use) => use(await world.openShop()),
  async open({ browser, world }, use) {
    const contexts = [];
    const complaints = [];
    await use(async (person, path = '', options = {}) => {
      const context = await browser.newContext({
        baseURL: `${world.url}/app/`,
        permissions: ['notifications'],
        ...options,
      });
      contexts.push(context);
      const phone = asPhone(await context.newPage());
      phone.on('pageerror', (error) => complaints.push(error.stack));
      phone.on('console', (message) => {
        const isComplaint = ['error', 'warning'].includes(message.type());
        if (isComplaint && !NETWORK_NOISE.test(message.text())) complaints.push(message.text());
      });
      await phone.goto(`./${path}`);
      if (person) await signIn(world, phone, person.email);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints, 'the browser console').toEqual([]);
  },
});

export { expect };
