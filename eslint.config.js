const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const developmentImports = {
  group: ['**/dev/**', '**/tests/**'],
  message: 'Production code must not import dev/ or tests/.',
};

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', '.data', 'android', 'ios', 'server', '**/*.generated.ts']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['index.tsx', 'src/**', 'map-page/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [developmentImports] }] },
  },
  {
    files: ['src/{api,geo,platform,storage,ui}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            developmentImports,
            {
              regex: '^@/(?!(api|assets|geo|i18n|platform|storage|ui)(/|$))',
              message: 'api, geo, platform, storage and ui must not import a feature.',
            },
          ],
        },
      ],
    },
  },
]);
