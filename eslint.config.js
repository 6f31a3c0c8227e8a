import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

// A server feature imports only from the lines below its own.
const serverLayers = [
  ['platform', 'members', 'auth', 'escalation', 'overview'],
  ['projects', 'orders', 'catalog', 'journeys'],
  ['conversations'],
  ['alerts'],
  ['notifications', 'detection', 'webhooks'],
];
const feature = (name) => `./apps/server/src/features/${name}`;
const app = (name) => `./apps/mobile/src/${name}`;

const forbiddenImports = [
  { target: ['./apps', './packages'], from: ['./dev', './test', './bench'] },
  { target: './packages', from: './apps' },
  { target: './packages/design', from: './packages/contracts' },
  { target: './apps/server/src/core', from: './apps/server/src/features' },
  ...serverLayers.flatMap((line, depth) =>
    line.map((name) => ({
      target: feature(name),
      from: serverLayers
        .slice(0, depth + 1)
        .flat()
        .filter((other) => other !== name)
        .map(feature),
    })),
  ),
  { target: app(''), from: ['./apps/mobile/web', './apps/server'] },
  { target: app('{*,!(native)/**}'), from: app('native/phone') },
  { target: app('!(screens|navigation)/**'), from: app('screens') },
  { target: app('state'), from: app('!(state|api|native)/**') },
  { target: app('api'), from: app('!(api)/**') },
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    'test-results',
    'playwright-report',
    'apps/mobile/{android,build,ios,vendor}',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,packages,dev,bench}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', '**/*.config.*'],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: forbiddenImports }],
    },
  },
  {
    files: ['{apps/mobile,packages/design,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/*.config.js', 'test/phone/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['test/phone/**'], languageOptions: { globals: globals.jest } },
);
