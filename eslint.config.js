import { readdirSync } from 'node:fs';
import path from 'node:path';
import js from '@eslint/js';
import { importX } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}'];
const NO_DEV_CODE = {
  regex: '(^|/)(dev|testing)(/|$)',
  message: 'Production code must not import from a dev/ or testing/ directory.',
};

const IMPURE_PROPERTIES = [
  { object: 'Date', property: 'now', message: 'Take nowMs as a parameter.' },
  { object: 'Math', property: 'random', message: 'Take generateRandomNumber as a parameter.' },
];

// No test runs on Hermes, so only these rules keep the phone's code from calling what it may lack.
const HERMES_MESSAGE = "The phone's engine, Hermes, may not have this.";
const HERMES_MISSING_GLOBALS = ['crypto', 'structuredClone', 'TextDecoder'].map((name) => ({
  name,
  message: HERMES_MESSAGE,
}));
const HERMES_MISSING_PROPERTIES = [
  ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  ...['groupBy', 'toSorted'].map((property) => ({ property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

// A feature may import only the features listed before it, so that no two import each other.
const FEATURES_BY_APP = {
  console: [
    'news',
    'points',
    'commands',
    'structures',
    'registration',
    'results',
    'display',
    'control',
    'planning',
    'auth',
  ],
  mobile: ['notifications', 'auth', 'chat', 'clubs', 'results', 'clock', 'tournaments'],
};

// A feature that is not listed may import every listed one, and no other feature may import it.
function listFeatureZones([appName, orderedFeatures]) {
  const directory = path.join(import.meta.dirname, appName, 'src/features');
  return readdirSync(directory).map((feature) => {
    const index = orderedFeatures.indexOf(feature);
    const importableFeatures = index === -1 ? orderedFeatures : orderedFeatures.slice(0, index);
    return {
      target: path.join(directory, feature),
      from: directory,
      except: [feature, ...importableFeatures],
      message: 'See FEATURES_BY_APP in eslint.config.js.',
    };
  });
}

function restrictImports(files, ...forbiddenPatterns) {
  const patterns = forbiddenPatterns.map((regex) => ({
    regex,
    message: 'Imports run one way. See docs/architecture.md.',
  }));
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV_CODE, ...patterns] }] },
  };
}

export default [
  { ignores: ['**/dist/', '.local/', 'mobile/android/', 'mobile/ios/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx}'],
    languageOptions: {
      ecmaVersion: 'latest',
      sourceType: 'module',
      globals: globals['shared-node-browser'],
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
    plugins: { 'import-x': importX },
    settings: { 'import-x/extensions': ['.js', '.jsx'], 'import-x/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'import-x/named': 'error',
      'import-x/no-restricted-paths': [
        'error',
        { zones: Object.entries(FEATURES_BY_APP).flatMap(listFeatureZones) },
      ],
      'import-x/no-unresolved': ['error', { ignore: ['^(?!\\.|@feltnight/)'] }],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{mobile,console,state}/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: '19.2' } },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react/no-danger': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: [
      '*.js',
      '*/*.js',
      '{functions,dev,tests,bench,scripts}/**',
      '*/{dev,scripts,testing}/**',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['console/**', 'tests/**', 'bench/**', 'mobile/dev/**'].map(
      (glob) => `${glob}/*.{js,jsx}`,
    ),
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['mobile/**/*.js'],
    languageOptions: {
      globals: {
        require: 'readonly',
        requestAnimationFrame: 'readonly',
        requestIdleCallback: 'readonly',
      },
    },
  },
  {
    files: ['mobile/**/*.test.js', 'mobile/testing/*.js'],
    languageOptions: { globals: globals.jest },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.node } },
  {
    files: ['{domain,api,state,theme,mobile,console}/src/**/*.{js,jsx}'],
    rules: { 'no-console': 'error' },
  },
  restrictImports(['domain/src/**/*.js'], '^(firebase|react|node:|@feltnight/)'),
  restrictImports(['api/src/**/*.js'], '^react', '^@feltnight/(?!domain)'),
  {
    files: ['api/src/**/*.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportSpecifier[imported.name=/^((add|set|update|delete)Doc|writeBatch)$/]',
          message: 'This write shows as done before it is stored. Use api/src/transactions.js.',
        },
      ],
    },
  },
  restrictImports(['state/src/**/*.js'], '^firebase', '^@feltnight/(?!domain|api/)'),
  restrictImports(['functions/src/**/*.js'], '^react', '^@feltnight/(?!domain|theme)'),
  restrictImports(
    ['{mobile,console}/src/**/*.{js,jsx}', 'mobile/{index,App}.js'],
    '^firebase/(firestore|functions)',
    '^@feltnight/(functions|console|mobile)',
  ),
  {
    files: ['{domain,api,state,theme,mobile}/src/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...HERMES_MISSING_GLOBALS],
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
    },
  },
  {
    files: ['domain/src/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...IMPURE_PROPERTIES, ...HERMES_MISSING_PROPERTIES],
    },
  },
  {
    // The phone does not load the importer.
    files: ['domain/src/imports/**/*.js'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...IMPURE_PROPERTIES] },
  },
];
