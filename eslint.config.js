const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const forbid = patterns => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'ios', 'android', 'test-results'] },
  expo,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['__tests__/**'],
    languageOptions: { globals: globals.jest },
    // fast-check is used as its manual shows it, through `fc`.
    rules: { 'import/no-named-as-default-member': 'off' },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['App.tsx', '{src,modules}/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toSpliced', 'throwIfAborted'].map(property => ({
          property,
          message: 'The phone’s JavaScript engine lacks it.',
        })),
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: ['src/{services,playback,analysis}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Platform'],
              message: 'Only services/ and playback/ know the platform.',
            },
          ],
          patterns: [
            {
              regex: '/modules/|^(mediabunny|expo-(sqlite|camera|media-library|file-system|video))',
              message: 'Only services/ and playback/ know the platform.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/analysis/**'],
    rules: forbid([
      {
        regex: '^[^.]|/(services|stores|hooks|components|playback|screens|modules)/',
        message:
          'Analysis is pure TypeScript, so that the app and the benchmarks run the same code.',
      },
    ]),
  },
]);
