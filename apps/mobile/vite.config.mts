import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const INK = '#101418';
const outDir = join(import.meta.dirname, 'dist');

// Libraries ship their browser versions as `.web` files. Shopbell's own code has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** The server sends these copies as they are, and so compresses nothing per request. */
const gzipAssets: Plugin = {
  name: 'gzip-assets',
  async writeBundle() {
    for (const name of await readdir(join(outDir, 'assets'))) {
      const path = join(outDir, 'assets', name);
      await writeFile(`${path}.gz`, gzipSync(await readFile(path), { level: 9 }));
    }
  },
};

/** A browser compiles a classic script as the service worker stores it, but a module only when run. */
const classicScript: Plugin = {
  name: 'classic-script',
  apply: 'build',
  config: () => ({
    build: {
      cssCodeSplit: false,
      modulePreload: false,
      rolldownOptions: {
        output: { format: 'iife' },
        transform: { define: { 'import.meta': '{}' } },
      },
    },
  }),
  transformIndexHtml: (html) => html.replace('type="module" crossorigin', 'defer'),
};

export default defineConfig(({ command }) => ({
  root: join(import.meta.dirname, 'web'),
  base: '/app/',
  define: { global: 'globalThis', __DEV__: String(command === 'serve') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    // The dev server reloads the page for any library that its first scan missed.
    entries: ['index.html', 'worker/sw.ts'],
    include: ['workbox-window'],
    rolldownOptions: { resolve: { extensions } },
  },
  build: { outDir, emptyOutDir: true, chunkSizeWarningLimit: 1500 },
  plugins: [
    react(),
    classicScript,
    gzipAssets,
    VitePWA({
      strategies: 'injectManifest',
      srcDir: 'worker',
      filename: 'sw.ts',
      injectRegister: false,
      injectManifest: { globPatterns: ['**/*.{html,js,css,ttf,png,svg}'] },
      devOptions: { enabled: true, type: 'module' },
      manifest: {
        name: 'Shopbell',
        short_name: 'Shopbell',
        description: 'Rings when a customer needs a human',
        background_color: INK,
        theme_color: INK,
        icons: [
          { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
          { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
          { src: 'icon-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
        ],
      },
    }),
  ],
}));
