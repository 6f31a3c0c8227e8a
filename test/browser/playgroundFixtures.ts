import {
  test as base,
  expect as baseExpect,
  type FrameLocator,
  type Locator,
  type Page,
} from '@playwright/test';

import { prepareDevServer, type DevServer } from '../support/devServer';

/** Vite compiles the app while a page is loading, which takes a while on a busy machine. */
export const LOADING = { timeout: 120_000 };

// React's development build, three times over, is slower than the app that the other tests get.
const PATIENCE_MS = 45_000;
export const expect = baseExpect.configure({ timeout: PATIENCE_MS });

// Chromium itself reports every refused request, which these tests bring about on purpose.
const NETWORK_NOISE = /Failed to load resource|WebSocket connection to/;

function controlsIn(scope: Page | Locator | FrameLocator) {
  const byRole = (role) => (name: string | RegExp) => scope.getByRole(role, { name, exact: true });
  const [button, field] = [byRole('button'), byRole('textbox')];
  return {
    button,
    field,
    picker: byRole('combobox'),
    toggle: byRole('switch'),
    thread: scope.getByRole('log'),
    text: (text: string | RegExp) => scope.getByText(text).filter({ visible: true }),
    alert: (text: string | RegExp) => scope.getByRole('alert').filter({ hasText: text }),
    push: (name: string | RegExp) => button(name).click(),
    openTab: (name: string) => scope.getByRole('tab', { name }).click(),
    async send(text: string) {
      await field(/^(Reply|Message)$/).fill(text);
      await button('Send').click();
    },
  };
}

function asPlayground(page: Page) {
  const phone = (name: string) => {
    const outside = controlsIn(page.getByRole('region', { name }));
    return {
      ...controlsIn(page.getByTitle(name).contentFrame()),
      outside,
      started: () => expect(outside.button(/^Go o/)).toBeEnabled(LOADING),
    };
  };
  return { ...controlsIn(page), first: phone('Phone 1'), second: phone('Phone 2') };
}

interface Fixtures {
  dev: DevServer;
  playground: ReturnType<typeof asPlayground>;
}

export const test = base.extend<Fixtures>({
  actionTimeout: PATIENCE_MS,
  viewport: { width: 1440, height: 800 },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async dev({}, use) {
    const dev = await prepareDevServer();
    try {
      await dev.start();
      await use(dev);
    } finally {
      await dev.end();
    }
  },
  async playground({ dev, page }, use) {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.stack));
    page.on('console', (message) => {
      const isComplaint = ['error', 'warning'].includes(message.type());
      if (isComplaint && !NETWORK_NOISE.test(message.text())) complaints.push(message.text());
    });
    const playground = asPlayground(page);
    await page.goto(dev.url);
    await playground.first.started();
    await use(playground);
    expect(complaints, 'the browser console').toEqual([]);
  },
});
