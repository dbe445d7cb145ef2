const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEV_ONLY = {
  regex: '(^|/)(dev|test|e2e|bench)/',
  message: 'Production code imports nothing from dev/ or test/.',
};
const PACKAGE_INDEX = {
  regex: '^(lucide-react-native|date-fns)$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name> or date-fns/<name>, because Metro bundles a whole index.',
};

const restrictImports = (files, ...patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [DEV_ONLY, PACKAGE_INDEX, ...patterns] },
    ],
  },
});

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'src/services/api/generated']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      // TypeScript checks these, and faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      // An apostrophe needs no escape in React Native text.
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  // A phone must register its root component synchronously, and a browser must not load its adapters.
  { files: ['dev/index.tsx'], rules: { '@typescript-eslint/no-require-imports': 'off' } },

  restrictImports(['index.ts', 'src/**/*.{ts,tsx}', 'server/src/**/*.ts']),
  restrictImports(['src/features/**/*.ts', 'src/validation/**/*.ts'], {
    regex: '^(react|expo|@react)|/(app|components|hooks|navigation|screens)/|/services/(?!api/generated/)',
    allowTypeImports: true,
    message: 'Product rules are pure functions, with no React and no I/O.',
  }),
  restrictImports(['src/services/**/*.{ts,tsx}'], {
    regex: '/(app|components|hooks|navigation|screens)/',
    message: 'Services do not depend on the user interface.',
  }),
  restrictImports(['src/screens/**/*.{ts,tsx}', 'src/components/**/*.{ts,tsx}', 'src/hooks/**/*.ts'], {
    regex: '^(axios|react-native-mmkv|expo-secure-store)$|/app/|/screens/|/services/(storage|store)/',
    allowTypeImports: true,
    message: 'The user interface reaches storage and HTTP only through the services that it is handed.',
  }),
]);
