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

// Hermes 250829098, with what React Native and Expo add to it.
const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'localStorage',
  'crypto',
  'Buffer',
  'Blob',
  'Worker',
  'WebAssembly',
  'Iterator',
  'FinalizationRegistry',
  'CompressionStream',
  'DecompressionStream',
  'DOMMatrix',
  'OffscreenCanvas',
  'createImageBitmap',
];
const MISSING_MEMBERS = [
  'localeCompare',
  'toSorted',
  'throwIfAborted',
  'Segmenter',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'groupBy',
  'fromAsync',
  'transferToFixedLength',
  'toBase64',
  'fromBase64',
  'getOrInsert',
  'getOrInsertComputed',
];
const UNSAFE_ON_TABLETS = {
  'CallExpression[callee.property.name=/^(map|filter|flatMap|find|some|every|reduce|forEach|take|drop|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!="Object"]':
    "Hermes's iterators have no helpers. Spread into an array first.",
  'MemberExpression[object.name="signal"][property.name="reason"]': "React Native's signals carry no reason.",
  'JSXAttribute[name.name="accessibilityRole"]':
    'Use `role`. Android ends the app on an accessibilityRole that it does not know.',
  'JSXAttribute[name.name="role"][value.value="slider"]': 'Use SLIDER_ROLE, which VoiceOver can adjust.',
  'JSXOpeningElement[name.name="Modal"]':
    'Use showOverlay. A native modal covers toasts, and has no gesture root.',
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
    ignores: ['src/engine/!(protocol)/**', 'src/engine/*.ts', 'src/**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-properties': [
        'error',
        ...MISSING_MEMBERS.map((property) => ({ property, message: 'Hermes lacks this or runs it slowly.' })),
      ],
      'no-restricted-syntax': [
        'error',
        ...Object.entries(UNSAFE_ON_TABLETS).map(([selector, message]) => ({ selector, message })),
      ],
    },
  },
  { files: ['*.js', 'scripts/**', 'tests/**', 'bench/**'], languageOptions: { globals: globals.node } },
]);
