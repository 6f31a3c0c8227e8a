import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  platform: 'node',
  target: 'node20',
  format: 'esm',
  bundle: true,
  // What is imported on first use stays out of memory until then.
  splitting: true,
  minifyWhitespace: true,
  minifySyntax: true,
  // Node prints the whole line that a crash came from.
  lineLimit: 500,
  sourcemap: true,
  // Bundled, the OpenAPI library would keep all of zod and its locales from being shaken out.
  external: ['sharp', 'pg-native', '@hono/zod-openapi'],
  banner: {
    js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
  },
});
