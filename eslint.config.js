import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP = 'apps/mobile/src';
const SOURCE = ['apps/*/src/**/*.{ts,tsx}', 'packages/*/src/**/*.ts'];

const upward = (...folders) => ({
  regex: `^\\.\\.?/(.*/)?(${folders.join('|')})(/|$)`,
  message: 'Imports run one way: screens, application, infrastructure, core.',
});

const HOUSE_RULES = [
  {
    regex: '^(zod|@bank/contract/wire/)',
    allowTypeImports: true,
    message: 'The phone takes wire schemas as types only.',
  },
  {
    regex: '^(@expo/vector-icons|date-fns)$',
    message: 'Import the one part: the package root adds megabytes.',
  },
  {
    regex: '^react-native$',
    importNames: ['Modal', 'Alert'],
    message: 'These float above the lock. Use Sheet or Dialog.',
  },
  {
    regex: '^expo-notifications$',
    importNamePattern: '^getExpo',
    message: 'Push goes straight to Apple and Google.',
  },
  { regex: '/api/fake/', message: 'The fake is for tests.' },
];
const STORAGE = { regex: 'async-storage|expo-secure-store', message: 'Persist through core/storage.' };

const restrict = (files, ...patterns) => ({
  files,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});
const restrictApp = (folder, ...patterns) => restrict([`${APP}/${folder}/**`], ...HOUSE_RULES, ...patterns);
const VIEWS = ['screens', 'components', 'navigation'];

/** A feature may import only those before it here. One that no other imports need not be listed. */
const FEATURE_ORDER = [
  ...['update-gate', 'session', 'lock'],
  ...['drafts', 'accounts', 'transactions', 'tags', 'tag-rules', 'notes', 'photos'],
  ...['submissions', 'payees'],
];
const oneWay = (feature) => {
  const place = FEATURE_ORDER.indexOf(feature);
  const allowed = place < 0 ? FEATURE_ORDER : FEATURE_ORDER.slice(0, place);
  const regex = `^\\.\\./\\.\\./(?!(${['\\.\\.', ...allowed].join('|')})/)`;
  const message = 'Features import one way: see FEATURE_ORDER in eslint.config.js.';
  return {
    files: [`${APP}/features/${feature}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
};

export default typescript.config(
  { ignores: ['dist', '.cache', '.data', 'test-results', '**/.expo', 'apps/mobile/{ios,android}'] },
  js.configs.recommended,
  typescript.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: SOURCE,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: ['tsconfig.json', 'apps/mobile/tsconfig.json'] } },
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['apps/mobile/*.js', 'apps/mobile/{bundling,test}/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: [`${APP}/**`],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-console': 'error',
    },
  },
  {
    files: [`${APP}/**`, 'packages/contract/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'formatToParts', 'Segmenter', 'RelativeTimeFormat'].map(
          (property) => ({
            property,
            message: 'Hermes lacks this.',
          }),
        ),
      ],
    },
  },
  restrictApp('{screens,navigation}', STORAGE, upward('infrastructure')),
  restrictApp('components', STORAGE, upward('infrastructure', 'screens')),
  restrictApp('features/*/application', STORAGE, upward(...VIEWS)),
  restrictApp('features/*/infrastructure', STORAGE, upward(...VIEWS, 'application')),
  restrictApp('features/*/domain', {
    regex: '^(?!@bank/contract/|\\./)',
    message: 'Domain imports only the contract.',
  }),
  restrictApp('{core,theme}', STORAGE, upward(...VIEWS, 'features')),
  restrictApp('core/storage', upward(...VIEWS, 'features')),
  readdirSync(new URL(`${APP}/features`, import.meta.url)).map(oneWay),
  restrict(['apps/server/src/core/**'], upward('features', 'back-office', 'sandbox')),
  restrict(['apps/server/src/features/**'], upward('back-office', 'sandbox')),
);
