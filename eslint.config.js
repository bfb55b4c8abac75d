const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const outside = ['./device', './dev', './test', './bench'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    // The compiler checks these, and they parse every package that is imported.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'start.tsx', '{app,components,lib,device,dev}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|pbf)$'] }],
      'no-restricted-globals': ['error', '__DEV__'],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './lib', from: ['./app', './components', ...outside] },
            { target: './components', from: ['./app', ...outside] },
            { target: ['./app', './start.tsx'], from: outside },
            { target: './device', from: ['./app', './components', './dev', './test', './bench'] },
            { target: './dev', from: ['./device'] },
            { target: './index.ts', from: ['./dev', './test', './bench'] },
          ],
        },
      ],
    },
  },
  {
    files: ['index.ts', 'start.tsx', '{app,components,device}/**/*.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['maplibre-gl*'] }] },
  },
  {
    files: ['lib/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?expo($|[-/])|@?react|@rnmapbox/|maplibre-gl)',
              message: 'lib/ is plain TypeScript. Declare a service and let the entry hand it in.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}', '{test,bench}/**', '**/__tests__/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest, ...globals.browser } },
    // These are not type-checked.
    rules: { 'no-undef': 'error' },
  },
]);
