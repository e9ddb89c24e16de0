import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**'];
const WITH_REACT = ['mobile/**/*.{ts,tsx}', 'backoffice/**/*.{ts,tsx}', 'dev/**/*.tsx'];

const DEVICE_LIBRARIES = {
  regex:
    '^(expo-(clipboard|crypto|document-picker|file-system|haptics|image-picker|linking|location|network|notifications|sharing|speech.*)|react-native-maps|@react-native-.*)$',
  message: 'Only an adapter in mobile/src/device talks to the phone.',
};

/** Imports run one way: dev and test, then the three apps, then packages. */
function mayNotImport(workspaces, ...more) {
  const names = ['dev', 'test', ...workspaces].join('|');
  const upwards = {
    regex: `^(@periyol/|(\\.\\./)+)(${names})(/|$)`,
    message: 'This import runs the wrong way.',
  };
  return { 'no-restricted-imports': ['error', { patterns: [upwards, ...more] }] };
}

export default defineConfig(
  globalIgnores([
    '**/.cache',
    '**/.expo',
    '**/.next',
    '**/dist',
    '**/out',
    '**/next-env.d.ts',
    'dev/public',
    'mobile/{android,ios}',
    'mobile/src/generated',
  ]),
  {
    files: WITH_REACT,
    extends: [expo],
    // TypeScript checks the same things, and these rules parse every imported library to do it.
    rules: Object.fromEntries(
      [
        'export',
        'namespace',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
        'default',
        'named',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['packages/**'],
    ignores: TESTS,
    rules: mayNotImport(['mobile', 'backend', 'backoffice', 'content']),
  },
  { files: ['content/**'], ignores: TESTS, rules: mayNotImport(['mobile', 'backend', 'backoffice']) },
  { files: ['backend/**'], ignores: TESTS, rules: mayNotImport(['mobile', 'backoffice']) },
  { files: ['backoffice/**'], ignores: TESTS, rules: mayNotImport(['mobile', 'backend']) },
  { files: ['mobile/**'], ignores: TESTS, rules: mayNotImport(['backend', 'backoffice'], DEVICE_LIBRARIES) },
  { files: ['mobile/src/device/**'], rules: mayNotImport(['backend', 'backoffice']) },
  // A stand-in answers at once where the real thing has to be awaited.
  { files: ['dev/**'], rules: { '@typescript-eslint/require-await': 'off' } },
  {
    files: [...TESTS, '**/*.{js,cjs,mjs}'],
    extends: [typescript.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
