import javascript from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

/** Forbids `files` to import from `dev/`, from each of `directories` and from each of `packages`. */
function restrictImports(files, directories, packages = []) {
  const group = ['dev', ...directories].map((directory) => `../**/${directory}/**`);
  const patterns = [
    { group: [...group, './dev/**'], message: 'Imports run routes, socket, jobs > services > db.' },
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns, paths: packages }] } };
}

export default defineConfig(
  { ignores: ['dist'] },
  javascript.configs.recommended,
  typescript.configs.strict,
  {
    files: ['{src,dev,scripts,benchmark}/**/*.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    rules: {
      curly: ['error', 'multi-line'],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  restrictImports(['src/**'], []),
  restrictImports(['src/routes/**'], ['db', 'socket', 'jobs']),
  restrictImports(['src/services/**'], ['routes', 'http', 'socket', 'jobs'], ['express']),
  restrictImports(['src/{db,lib,schemas}/**'], ['routes', 'http', 'socket', 'jobs', 'services']),
);
