const expoConfig = require('eslint-config-expo/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Forbids imports from the files in `sources` into the files in `target`. */
function createZone(target, sources) {
  return {target, from: sources};
}

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', '**/*.generated.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc reports these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'react/no-unescaped-entities': 'off',
    },
  },
  {files: ['**/*.js'], languageOptions: {globals: globals.node}},
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            createZone(['src', 'App.tsx', 'index.ts'], ['dev', 'e2e', 'bench']),
            createZone('src/components', ['src/screens', 'src/navigation']),
            createZone('src/hooks', ['src/screens', 'src/navigation']),
            createZone(
              ['src/store', 'src/services'],
              ['src/screens', 'src/navigation', 'src/hooks'],
            ),
            createZone('src/utils', [
              'src/screens',
              'src/navigation',
              'src/components',
              'src/hooks',
              'src/store',
              'src/services',
            ]),
          ],
        },
      ],
    },
  },
  {
    files: ['src/screens/**', 'src/components/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['axios'],
          patterns: [
            {
              regex: '/services/api/(?!apiError|errorMessages)',
              allowTypeImports: true,
              message: 'Call the API through a hook in src/hooks.',
            },
          ],
        },
      ],
    },
  },
]);
