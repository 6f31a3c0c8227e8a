import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

import type { HttpApp } from './api';

// react-native-web adds one empty <style> and fills it through the CSSOM.
const EMPTY_STYLE = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

/** Serves the browser build of the app at /app/. */
export function appPages(root: string, publicUrl: string): HttpApp {
  const pages: HttpApp = new Hono();
  pages.on('GET', ['/', '/app'], (http) => http.redirect('/app/'));
  pages.get(
    '/app/*',
    secureHeaders({
      strictTransportSecurity: 'max-age=15552000',
      contentSecurityPolicy: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'"],
        styleSrc: ["'self'", EMPTY_STYLE],
        imgSrc: ["'self'", 'data:', publicUrl],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    }),
    async (http, next) => {
      await next();
      const isHashed = http.res.ok && http.req.path.startsWith('/app/assets/');
      http.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
    serveStatic({
      root,
      precompressed: true,
      rewriteRequestPath: (path) => path.slice('/app'.length),
    }),
  );
  // Any address without a file ending is one of the app's own routes.
  pages.get('/app/:route{[^.]*}', serveStatic({ root, path: 'index.html' }));
  return pages;
}
