import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TOOLING_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test)/|^@freguesia/(dev|test)',
  message: 'Product code must not import from dev/ or test/.',
};
const TEST_IMPORTS = {
  regex: '^(\\.\\./)+test/|^@freguesia/test',
  message: 'dev/ must not import from test/.',
};
const SERVER_IMPORTS = { regex: '^@freguesia/server', message: 'Only dev/ and test/ import the server.' };
const BARREL_IMPORTS = {
  regex:
    '^(lucide-react-native|date-fns(/locale)?|@expo-google-fonts/inter|@brazilian-utils/brazilian-utils)$',
  message: 'Import the single module: Metro bundles the whole barrel.',
  allowTypeImports: true,
};

/** Restricts `files` from importing dev/, test/ and each of `patterns`. */
function restrictImports(files, ...patterns) {
  const options = { patterns: [TOOLING_IMPORTS, ...patterns] };
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', options] } };
}

/** Restricts one layer of the app from importing the layers above it. */
function restrictAppLayer(files, upperLayers) {
  return restrictImports(files, SERVER_IMPORTS, BARREL_IMPORTS, {
    regex: `^(@/|(\\.\\./)+)(${upperLayers.join('|')})/`,
    message: 'Imports run one way: app, components, hooks, context, lib, core.',
  });
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.{expo,soak}/',
    '**/test-results/',
    'mobile/{android,ios}/',
    '**/*-env.d.ts',
  ]),
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}', 'dev/*.tsx'],
    extends: [expoConfig],
    // tsc reports the same faults, and these rules parse every imported package.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['{core,server,mobile,dev}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    // A dropped promise on the server is a lost write or a crash.
    files: ['server/src/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: { '@typescript-eslint/no-floating-promises': ['error', { checkThenables: true }] },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['dev/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [TEST_IMPORTS] }] },
  },
  restrictImports(['core/**'], BARREL_IMPORTS, {
    regex: '^(@freguesia/|node:|react)',
    message: 'core/ is pure and runs on both Node and Hermes.',
  }),
  restrictImports(['server/**']),
  restrictImports(['server/src/*/**'], {
    regex: '(/|-)routes$',
    message: 'Only server/src/routes.ts imports route files.',
  }),
  restrictImports(['server/src/**/tables.ts', 'server/src/gateways/**'], {
    regex: '^(\\.\\./)+(?!database/)[a-z-]+/(?!tables$)',
    message: 'Tables and gateways must not import use cases.',
  }),
  restrictImports(['mobile/**'], SERVER_IMPORTS, BARREL_IMPORTS),
  restrictAppLayer(['mobile/components/**'], ['app']),
  restrictAppLayer(['mobile/hooks/**'], ['app', 'components']),
  restrictAppLayer(['mobile/context/**'], ['app', 'components', 'hooks']),
  restrictAppLayer(['mobile/{lib,constants}/**'], ['app', 'components', 'hooks', 'context']),
);
