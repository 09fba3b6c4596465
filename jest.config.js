const {existsSync, readFileSync} = require('node:fs');
const lockfile = require('./package-lock.json');

// Jest loads CommonJS only, so packages that ship as ES modules go through Babel.
const esModules = Object.keys(lockfile.packages)
  .filter(folder => folder && existsSync(`${folder}/package.json`))
  .map(folder => JSON.parse(readFileSync(`${folder}/package.json`, 'utf8')))
  .filter(manifest => manifest.type === 'module')
  .map(manifest => manifest.name);

const allBut = names => [
  `node_modules/(?!(.*/node_modules/)?(${names.join('|')})/)`,
];

const shared = name => ({
  displayName: name,
  roots: [`<rootDir>/test/${name}`],
  testRegex: '\\.test\\.tsx?$',
});

const onNode = name => ({
  ...shared(name),
  transform: {
    '\\.(m?js|ts)$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', {targets: {node: 'current'}}],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: allBut(esModules),
  setupFilesAfterEnv: ['<rootDir>/test/support/nodeSetup.ts'],
});

module.exports = {
  testTimeout: 60000,
  projects: [
    ...['unit', 'rules', 'functions', 'release'].map(onNode),
    {
      ...shared('screens'),
      preset: '@react-native/jest-preset',
      transform: {'\\.mjs$': 'babel-jest'},
      transformIgnorePatterns: allBut([
        ...esModules,
        '@?react-native[^/]*',
        '@react-navigation',
        '@shopify',
        '@fortawesome/react-native-fontawesome',
        '@bam.tech',
        '@?firebase',
        '@reduxjs',
        'react-redux',
        'redux-persist',
        'immer',
      ]),
      setupFilesAfterEnv: ['<rootDir>/test/support/screenSetup.ts'],
    },
  ],
};
