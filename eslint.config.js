const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

// A folder may import only from its own level and the levels after it.
const LEVELS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'theme'],
  ['stores'],
  ['services'],
  ['db'],
  ['reports'],
  ['directory'],
  ['scoring'],
  ['contest', 'entitlement'],
  ['text'],
  ['base', 'routes'],
];
const IMPORTABLE_FROM_ANYWHERE = { theme: ['./palette.ts'] };
const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'bench/**', 'testing/**'];

const zones = LEVELS.flatMap((level, depth) =>
  LEVELS.slice(0, depth)
    .flat()
    .map((higher) => ({
      target: level.map((folder) => `./src/${folder}`),
      from: `./src/${higher}`,
      except: IMPORTABLE_FROM_ANYWHERE[higher] ?? [],
    })),
);

// These pass TypeScript, Node and the browser tests, and would first fail on a phone.
const MISSING_ON_HERMES = {
  properties: [
    { property: 'toSorted' },
    { property: 'groupBy' },
    { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  ].map((ban) => ({ ...ban, message: 'Hermes lacks it.' })),
  syntax: [
    {
      selector: 'NewExpression[callee.name="TextDecoder"][arguments.length>0]:not([arguments.0.value=/^utf-?8$/i])',
      message: 'A phone decodes only UTF-8. Use @exodus/bytes.',
    },
  ],
};

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'test-results', 'ios', 'android'] },
  expo,
  {
    rules: {
      // tsc and the bundler check these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.js', 'plugins/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'scripts/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_ON_HERMES.properties,
        { object: 'StyleSheet', property: 'create', message: 'Use classes.' },
        { object: 'Alert', property: 'alert', message: 'It does nothing in a browser. Use stores/prompts.' },
      ],
      'no-restricted-syntax': ['error', ...MISSING_ON_HERMES.syntax],
    },
  },
  {
    files: ['src/{navigation,screens,components,hooks,stores}/**'],
    ignores: [...TESTS, 'src/stores/contests/commit.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...MISSING_ON_HERMES.syntax,
        {
          selector: 'MemberExpression[object.name="repository"][property.name=/^(commit|restoreDeleted)$/]',
          message: 'Every change goes through the gate in stores/contests/commit.ts.',
        },
      ],
    },
  },
  {
    files: ['src/{reports,directory,scoring,contest,entitlement,text,base}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', 'expo*', '@react-*', 'zustand', 'node:*'] },
      ],
      'no-restricted-syntax': [
        'error',
        ...MISSING_ON_HERMES.syntax,
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"], MemberExpression[object.name="Math"][property.name="random"]',
          message: 'Take the clock and chance as arguments.',
        },
      ],
    },
  },
]);
