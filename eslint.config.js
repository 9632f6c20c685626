const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only the layers after it.
const LAYERS = ['features', 'components', 'services', 'engine', 'platform', 'domain'];

function importRules(layer, extraPatterns = []) {
  const above = LAYERS.slice(0, LAYERS.indexOf(layer));
  const patterns = [
    {
      regex: `^(@/|(\\.\\./)+)(${['App', ...above].join('|')})(/|$)`,
      message: 'Imports point down the layers.',
    },
    ...extraPatterns,
  ];
  const paths =
    layer === 'platform'
      ? []
      : [
          {
            name: 'react-native',
            importNames: ['Platform'],
            message: 'Only src/platform knows the platform.',
          },
        ];
  return { files: [`src/${layer}/**`], rules: { 'no-restricted-imports': ['error', { patterns, paths }] } };
}

const onlyEngineProtocol = {
  regex: '^(@/|(\\.\\./)+)engine/(?!protocol)|^(pdf-lib|pdfjs-dist)',
  message: 'The app reaches the engine only through its protocol.',
};

module.exports = defineConfig([
  { ignores: ['dist', 'build', 'generated', '.expo', 'test-results'] },
  expoConfig,
  importRules('features', [
    onlyEngineProtocol,
    { regex: '^@/features/|^\\.\\./\\.\\./', message: 'Features reach each other only by navigation.' },
  ]),
  importRules('components', [onlyEngineProtocol]),
  importRules('services', [onlyEngineProtocol]),
  importRules('engine'),
  importRules('platform'),
  importRules('domain', [
    { regex: '^(react|expo|@expo|@react|zustand)', message: 'The domain is pure rules.' },
  ]),
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    // What the compiler and a browser accept but Hermes lacks or runs slowly.
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/engine/**', 'src/**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'crypto',
        'Buffer',
      ],
      'no-restricted-properties': [
        'error',
        ...['localeCompare', 'toSorted', 'throwIfAborted', 'Segmenter', 'groupBy', 'withResolvers'].map(
          (property) => ({
            property,
            message: 'Hermes lacks this or runs it slowly.',
          }),
        ),
      ],
    },
  },
  { files: ['*.js', 'scripts/**', 'tests/**', 'bench/**'], languageOptions: { globals: globals.node } },
]);
