const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['test/**', '**/*.test.ts', '**/*.test.tsx'];
const VIEW_LAYERS = ['App.tsx', 'screens', 'navigation', 'components', 'hooks', 'contexts'];

function forbidImports(targetLayers, forbiddenLayers) {
  const toPath = (layer) => `./frontend/${layer}`;
  return { target: targetLayers.map(toPath), from: forbiddenLayers.map(toPath) };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.build', 'frontend/{ios,android}', 'watch-app/wear/android']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // The type checker covers these, and they misreport libraries that export a name both ways.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/namespace': 'off',
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          pathGroups: [{ pattern: '@ringbook/**', group: 'external' }],
          'newlines-between': 'never',
        },
      ],
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            forbidImports(['components', 'hooks', 'contexts'], ['App.tsx', 'screens']),
            forbidImports(['store'], VIEW_LAYERS),
            forbidImports(['services', 'modules'], [...VIEW_LAYERS, 'store']),
            forbidImports(['domain'], [...VIEW_LAYERS, 'store', 'services', 'modules', 'theme', 'constants']),
            { target: './frontend', from: './watch-app' },
            { target: ['./frontend', './watch-app'], from: './dev' },
            { target: ['./frontend', './watch-app', './dev'], from: './test' },
          ],
        },
      ],
    },
  },
  {
    files: ['frontend/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(@?react|@?expo|@reduxjs|node:)', message: 'domain/ has no React and no I/O.' },
          ],
        },
      ],
    },
  },
]);
