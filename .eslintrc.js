const AREAS = [
  'News',
  'Wrist',
  'Market',
  'Trends',
  'Finder',
  'Dealers',
  'Brands',
  'Account',
  'Moderation',
].map(area => `components/${area}`);
const LOOK = ['styles', 'locales'];
const STATE = ['lib/Services', 'lib/Store'];
const SCREEN = ['components/Modals', 'components/Common', ...STATE, ...LOOK];

// Each place, and what it may import besides itself, types and lib/Helpers.
const MAY_IMPORT = {
  'index.js': ['App.tsx', 'app.json', 'lib/Apis', 'lib/Compat'],
  'App.tsx': ['components/App', ...STATE, ...LOOK],
  'components/App': [...AREAS, ...SCREEN],
  ...Object.fromEntries(AREAS.map(area => [area, SCREEN])),
  'components/Modals': ['components/Common', ...STATE, ...LOOK],
  'components/Common': LOOK,
  'lib/Services': ['lib/Apis', 'lib/Store', 'data'],
  'lib/Apis': [],
  'lib/Store': [],
  'lib/Compat': [],
  'lib/Helpers': [],
  types: [],
  styles: [],
  locales: [],
  data: [],
  functions: ['data'],
  'functions/Services': [
    'functions/Apis',
    'functions/Helpers',
    'functions/context.ts',
    'data',
  ],
  'functions/Apis': ['functions/Helpers'],
  'functions/Helpers': [],
  admin: ['functions'],
  scripts: ['data', 'locales', 'styles/tokens.ts', 'package.json'],
};

const hermesLacks = 'Hermes lacks this, or gets it wrong on a phone.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build', '.dev', 'android', 'ios', '!.*.js'],
  settings: {
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js', '.json']}},
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
            target,
            from: '.',
            except: [
              ...new Set([
                target,
                'node_modules',
                'types',
                'lib/Helpers',
                ...allowed,
              ]),
            ],
          })),
          {target: 'dev', from: 'test'},
        ],
      },
    ],
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['App.tsx', '{components,lib,locales,styles,types,data}/**'],
      rules: {
        'no-restricted-globals': ['error', {name: 'URL', message: hermesLacks}],
        'no-restricted-properties': [
          'error',
          ...['formatToParts', 'formatRange', 'toSorted', 'toReversed'].map(
            property => ({property, message: hermesLacks}),
          ),
        ],
        'no-restricted-syntax': [
          'error',
          ...[
            'Property[key.name=/^(notation|signDisplay)$/]',
            'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
            'CallExpression[callee.property.name="url"]',
          ].map(selector => ({selector, message: hermesLacks})),
        ],
        'no-restricted-imports': [
          'error',
          {
            name: '@fortawesome/free-solid-svg-icons',
            message: 'Import each icon by its path: the barrel adds 1 MB.',
          },
          {name: 'date-fns', message: 'Import each function by its path.'},
          {name: 'zod', message: 'Use zod/v3, a quarter of the size.'},
        ],
      },
    },
  ],
};
