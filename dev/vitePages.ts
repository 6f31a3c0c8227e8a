import type { AddressInfo } from 'node:net';
import { join, posix } from 'node:path';

import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { Hono, type Handler } from 'hono';
import { createServer, normalizePath } from 'vite';

import type { HttpApp } from '../apps/server/src/core/http/api';
import { listenOnLoopback } from './loopback';

// Vite's own default. Open pages look for the same port after a restart.
const HOT_RELOAD_PORT = 24678;

const beside = (path: string): string => normalizePath(join(import.meta.dirname, path));

const entries = { page: beside('page/main.tsx'), phone: beside('phone/main.ts') };

function htmlFor(title: string, entry: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>${title}</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <div id="root"><p style="margin: auto; font-family: Inter-Medium">Starting Shopbell…</p></div>
    <script type="module" src="${posix.join('/@fs', entry)}"></script>
  </body>
</html>`;
}

/** Serves the app, the playground's page and its phones from source, with hot reload. */
export async function startVite(): Promise<{ pages: HttpApp; stop(): Promise<void> }> {
  // Shopbell's server refuses every WebSocket but its own, so Vite's needs another port.
  const hotReload = await listenOnLoopback(HOT_RELOAD_PORT).catch(() => listenOnLoopback(0));
  const vite = await createServer({
    configFile: beside('../apps/mobile/vite.config.mts'),
    cacheDir: process.env.VITE_CACHE_DIR,
    logLevel: 'warn',
    clearScreen: false,
    // A library that is found only later makes Vite reload the page under the user's hands.
    optimizeDeps: { entries: Object.values(entries) },
    server: {
      middlewareMode: true,
      cors: false,
      forwardConsole: false,
      ws: { server: hotReload, clientPort: (hotReload.address() as AddressInfo).port },
      warmup: { clientFiles: Object.values(entries) },
    },
  });

  function serve(title: string, entry: string): Handler {
    return async (http) => {
      http.header('content-security-policy', "frame-ancestors 'self'");
      return http.html(await vite.transformIndexHtml('/index.html', htmlFor(title, entry)));
    };
  }

  const pages: HttpApp = new Hono();
  pages.on('GET', ['/', '/playground'], (http) => http.redirect('/playground/'));
  pages.get('/playground/', serve('Shopbell playground', entries.page));
  pages.get('/playground/phones/:slot/*', serve('Shopbell', entries.phone));
  pages.get('/app', (http) => http.redirect('/app/'));
  pages.get('/app/*', ({ env }) => {
    vite.middlewares(env.incoming, env.outgoing);
    return RESPONSE_ALREADY_SENT;
  });

  return { pages, stop: () => vite.close().finally(() => hotReload.close()) };
}
