const reactNativeConfig = require('@react-native/eslint-config/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const {
  createTypeScriptImportResolver,
} = require('eslint-import-resolver-typescript');
const {importX} = require('eslint-plugin-import-x');
const typescriptEslint = require('typescript-eslint');

// A directory of src/ imports only from the directories after it.
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'components',
  'sync',
  'store',
  'services',
  'theme',
  'utils',
  'types',
  'domain',
].map(layer => `./src/${layer}`);

const restrictedZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
  })),
  {target: './src/components', from: ['./src/sync', './src/store']},
  {
    target: [
      './App.tsx',
      ...LAYERS.filter(layer => layer !== './src/services'),
    ],
    from: ['./src/services/firebase', './src/services/device'],
  },
  {target: './functions/src', from: './src', except: ['./domain']},
  {
    target: ['./index.ts', './App.tsx', './src', './functions/src'],
    from: ['./dev', './test', './benchmarks'],
  },
];

// The React Native preset registers its own copy of the TypeScript plugin.
const typeCheckedRules = Object.assign(
  {},
  ...typescriptEslint.configs.recommendedTypeChecked.map(({rules}) => rules),
);

module.exports = defineConfig([
  globalIgnores([
    'android',
    'ios',
    '.local',
    'functions/lib',
    '**/dist',
    '**/.expo',
  ]),
  reactNativeConfig,
  {
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.js'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', {zones: restrictedZones}],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: {order: 'asc', caseInsensitive: true},
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])',
          message: 'A phone cannot render a string outside a text component.',
        },
      ],
      'no-void': 'off',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['*.{ts,tsx}', '{src,dev,functions/src}/**/*.{ts,tsx}'],
    ignores: ['*.config.ts'],
    languageOptions: {
      parserOptions: {projectService: true, tsconfigRootDir: __dirname},
    },
    rules: {
      ...typeCheckedRules,
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {fixStyle: 'inline-type-imports'},
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: ['src/services/firebase/**', 'src/types/**'],
    rules: {
      'no-restricted-imports': ['error', {patterns: [{regex: '^firebase/'}]}],
    },
  },
]);
