const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer may import only those after it. */
const LAYERS = [
  'app',
  'components/ui',
  'components/design',
  'hooks',
  'contexts',
  'lib',
  'constants',
];
const SHIPPED = ['index.tsx', ...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`)];

const ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: ['index.tsx', ...LAYERS],
    from: ['dev', 'test', 'scripts'],
    message: 'Shipped code imports no tooling.',
  },
  {
    target: [...LAYERS.filter((layer) => layer !== 'lib'), 'lib/*.ts', 'lib/!(device)/**'],
    from: 'lib/device',
    message: 'Only an entry point picks the real services. Use `useServices`.',
  },
];

const HEAVY_IMPORTS = [
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/NAME.',
    allowTypeImports: true,
  },
  { name: 'date-fns', message: 'Import date-fns/FUNCTION.', allowTypeImports: true },
  { name: 'date-fns/locale', message: 'Import date-fns/locale/NAME.', allowTypeImports: true },
  ...['zod', 'zod/mini', 'zod/v4'].map((name) => ({
    name,
    message: 'Import zod/v3. This entry brings every locale of zod into the bundle.',
  })),
];

const NOT_IN_HERMES = 'Hermes lacks this, which tests in Node and Chromium would not notice.';

module.exports = defineConfig([
  globalIgnores(['**/dist', 'build', 'android', 'ios', '**/.expo', 'test-results']),
  expoConfig,
  { rules: { 'import/no-restricted-paths': ['error', { zones: ZONES }] } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: SHIPPED,
    rules: {
      'no-restricted-imports': ['error', { paths: HEAVY_IMPORTS }],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts'].map((property) => ({ property, message: NOT_IN_HERMES })),
        { object: 'Alert', message: 'It does nothing in a browser. Use `useConfirm`.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(fetch|XMLHttpRequest|WebSocket|sendBeacon)$/]',
          message: 'Legua makes no network call.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours live in constants/palette.ts.',
        },
      ],
    },
  },
  { files: ['constants/palette.ts'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: SHIPPED,
    ignores: ['**/*.web.*'],
    rules: { 'no-restricted-globals': ['error', { name: 'crypto', message: NOT_IN_HERMES }] },
  },
]);
