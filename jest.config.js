const TRANSFORMED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    '@react-navigation',
    '@shopify/flash-list',
    '@?expo',
    'heroui-native',
    'lucide-react-native',
    'standard-navigation',
    'uniwind',
];

function createProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testEnvironment: '<rootDir>/test/support/environment.js',
        testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
        resolver: 'react-native-worklets/jest/resolver',
        setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
        moduleNameMapper: { '\\.css$': '<rootDir>/test/support/emptyModule.js', '^@/(.*)$': '<rootDir>/$1' },
        transform: { '\\.mjs$': 'babel-jest' },
        transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    };
}

module.exports = {
    projects: [createProject('ios'), createProject('android')],
    // The first render in a worker transforms React Native, which takes minutes on a cold two-core machine.
    testTimeout: 180_000,
    // The default leaves one core unused, which halves the speed of a two-core machine.
    maxWorkers: '100%',
    workerIdleMemoryLimit: '2GB',
};
