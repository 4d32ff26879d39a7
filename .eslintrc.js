/** Returns an override that forbids `importPatterns` in `files`. */
function restrictImports(files, importPatterns, message) {
  const toolingPattern = {
    group: ['**/dev/**', '**/test/**', '**/e2e/**', '**/bench/**'],
    message: 'The app must not import development tooling.',
  };
  const layerPatterns = importPatterns.length > 0 ? [{ group: importPatterns, message }] : [];
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [toolingPattern, ...layerPatterns] }] },
  };
}

const UI_LAYERS = ['**/screens/**', '**/components/**', '**/hooks/**', '**/store/**'];
const IO_LAYERS = ['**/data/**', '**/db/**', '**/services/**'];

module.exports = {
  root: true,
  ignorePatterns: ['build'],
  extends: '@react-native',
  env: { es2022: true },
  rules: { '@typescript-eslint/no-explicit-any': 'error', 'react/react-in-jsx-scope': 'off' },
  overrides: [
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      parserOptions: { sourceType: 'module' },
    },
    // The search stores small sets as bit masks.
    { files: ['src/engine/generator/**'], rules: { 'no-bitwise': 'off' } },
    { files: ['dev/**', 'e2e/**'], env: { browser: true } },
    { files: ['bench/**', 'dev/**', 'e2e/**', 'test/**'], env: { node: true } },
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    restrictImports(['App.tsx', 'src/**'], []),
    restrictImports(
      ['src/components/**', 'src/hooks/**', 'src/store/**'],
      ['**/screens/**'],
      'Components, hooks and stores must not import screens.',
    ),
    restrictImports(
      ['src/data/**', 'src/db/**', 'src/services/**'],
      UI_LAYERS,
      'Data, database and service modules must not import the UI layers.',
    ),
    restrictImports(
      ['src/engine/**'],
      ['react', 'react-*', '@*/**', 'zustand', ...UI_LAYERS, ...IO_LAYERS],
      'The engine must not import React, React Native, UI or I/O modules.',
    ),
  ],
};
