const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const BARREL_PACKAGES = ['lucide-react-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module: the barrel file adds the whole package to the bundle.',
}));

/** Forbids `files` to import from `dev/` and from each of `modules` under `src/`. */
function restrictImports(files, modules) {
  const patterns = [
    { group: ['**/dev/**', '**/server/**'], message: 'The app ships without dev/ and server/.' },
    { group: ['../**'], message: 'Import from another directory with the @/ alias.' },
    ...modules.map((name) => ({
      group: [`@/${name}`],
      message: 'Imports run app > screens > components, hooks > api, store, platform > lib.',
    })),
  ];
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns, paths: BARREL_PACKAGES }] },
  };
}

module.exports = defineConfig(
  { ignores: ['server', '**/dist', '**/.expo', 'src/api/generated', 'test-results', '**/.builds'] },
  expoConfig,
  // tsc checks these, and the rules parse every imported package again.
  {
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', '{app,src,dev,scripts}/**/*.{ts,tsx,mts}'],
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    plugins: { '@typescript-eslint': typescript.plugin },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['index.ts', '{app,src}/**'], []),
  restrictImports(['src/screens/**'], ['api/client', 'api/socket']),
  restrictImports(['src/components/**'], ['screens', 'api/client', 'api/socket']),
  restrictImports(['src/hooks/**'], ['screens']),
  restrictImports(['src/{api,store,platform}/**'], ['screens', 'components', 'hooks']),
  restrictImports(
    ['src/{lib,constants}/**'],
    ['screens', 'components', 'hooks', 'store', 'platform', 'api/client'],
  ),
);
