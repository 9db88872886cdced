const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

// A layer imports only from the layers after it.
const layers = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['redux'],
  ['services'],
  ['theme', 'i18n'],
  ['domain'],
  ['constants', 'assets'],
].map(names => names.map(name => `./src/${name}`));

const zones = [
  ...layers.slice(1).map((target, index) => ({target, from: layers.slice(0, index + 1).flat()})),
  {target: layers.slice(0, 5).flat(), from: './src/services/**', except: ['**/types.ts']},
  {target: ['./src/components/UI', './src/components/Layout'], from: './src/redux'},
  {target: ['./src', './App.tsx'], from: ['./dev', './test', './tools']},
];

module.exports = [
  {ignores: ['build/', '.expo/', '**/.venv/', 'src/constants/apiSchema.ts']},
  ...reactNativeConfig,
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    plugins: {import: importPlugin},
    settings: {...importPlugin.flatConfigs.typescript.settings, 'import/ignore': ['node_modules']},
    rules: {
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-restricted-paths': ['error', {zones}],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'document',
        'window',
        'localStorage',
        'navigator',
        'crypto',
      ],
      'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: 'Hermes lacks toSorted.'},
      ],
      'no-restricted-imports': [
        'error',
        {name: 'date-fns', message: 'Import date-fns/<function>; Metro does not tree-shake.'},
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['date-fns'],
          patterns: ['react', 'react-*', '@react-*', '@reduxjs/*', 'expo', 'expo-*'],
        },
      ],
    },
  },
];
