import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Directories of src/, highest layer first. A layer imports only from those below it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks', 'components', 'context', 'store'],
  ['services'],
  ['storage', 'notifications', 'report'],
  ['i18n'],
  ['domain', 'helpers'],
];

const PLATFORM_IMPORT_PATTERN = {
  regex: '^\\..*/platform/',
  message: 'Only index.js imports platform/. Use AppDependencies.',
};

const TOOLING_IMPORT_PATTERN = {
  regex: '^\\..*/(dev|test|e2e|bench)/',
  message: 'src/ must not import development tooling.',
};

const DOMAIN_PACKAGE_PATTERN = {
  regex: '^(?!\\.|zod$|date-fns|semver)',
  message: 'domain/ imports neither React nor I/O.',
};

function restrictImports(directoryGlob, patterns) {
  return {
    files: [`${directoryGlob}/*.{ts,tsx}`],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'date-fns',
              message: 'Import date-fns/<function>: Metro does not tree-shake.',
            },
          ],
          patterns: [TOOLING_IMPORT_PATTERN, ...patterns],
        },
      ],
    },
  };
}

const layerRules = LAYERS.slice(1).flatMap((directories, index) => {
  const higherDirectories = LAYERS.slice(0, index + 1).flat();
  return directories.map(directory =>
    restrictImports(`src/${directory}/**`, [
      PLATFORM_IMPORT_PATTERN,
      {
        regex: `^(\\.\\./)+(${higherDirectories.join('|')})/`,
        message: `${directory}/ must not import a higher layer.`,
      },
      ...(directory === 'domain' ? [DOMAIN_PACKAGE_PATTERN] : []),
    ]),
  );
});

const HERMES_MESSAGE = 'Hermes does not implement this API on both platforms.';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['Temporal', 'crypto', 'structuredClone', 'TextDecoder', 'Iterator'].map(
      name => ({ name, message: HERMES_MESSAGE }),
    ),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'formatRange' },
      { property: 'formatToParts' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      {
        object: 'Intl',
        allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
      },
    ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Property[key.name="signDisplay"]', message: HERMES_MESSAGE },
  ],
};

export default defineConfig(
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'test-results/'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...hermesRules,
      // Health data must never reach a log.
      'no-console': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  restrictImports('src/**', [PLATFORM_IMPORT_PATTERN]),
  restrictImports('src/platform/**', []),
  layerRules,
);
