const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

/** A directory may import only from the directories after it. */
const LAYERS = [
    'native',
    'app',
    'providers',
    'components',
    'hooks',
    'stores',
    'services',
    'database',
    'types',
    'domain',
    'constants',
];
const APP_FILES = ['index.ts', ...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`)];
const TEST_FILES = ['test/**', 'e2e/**'];

const layerZones = LAYERS.map((layer, index) => ({
    target: `./${layer}`,
    from: [...LAYERS.slice(0, index), 'dev', 'test', 'e2e', 'scripts'].map((directory) => `./${directory}`),
}));

module.exports = defineConfig(
    { ignores: ['**/dist/', '.expo/', 'android/', 'ios/', 'test-results/', 'uniwind-types.d.ts'] },
    expoConfig,
    {
        settings: { 'import/resolver': { typescript: true } },
        rules: {
            // tsc checks these, and the rules parse every imported package.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    { files: ['**/*.js'], languageOptions: { globals: globals.node } },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        extends: [typescriptEslint.configs.recommendedTypeChecked],
        languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
        rules: {
            '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
            '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
        },
    },
    {
        files: APP_FILES,
        rules: {
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-restricted-paths': ['error', { zones: layerZones }],
            'no-console': 'error',
            'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'window', 'document'],
            'no-restricted-imports': [
                'error',
                {
                    name: 'react-native',
                    importNames: ['Alert', 'Modal'],
                    message: 'Alert and Modal draw above the lock screen. Use components/feedback/AppDialog.',
                },
                ...['date-fns', 'heroui-native', 'lucide-react-native'].map((name) => ({
                    name,
                    allowTypeImports: true,
                    message: `Import one module of ${name}: its index adds the whole package to the bundle.`,
                })),
            ],
        },
    },
    {
        // React Navigation's global route type is declared by extending an interface.
        files: ['types/navigation.d.ts'],
        rules: { '@typescript-eslint/no-empty-object-type': 'off' },
    },
    { files: ['test/**'], languageOptions: { globals: globals.jest } },
);
