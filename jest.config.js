const esModules = ['(jest-)?react-native.*', '@react-native.*', '@react-navigation', 'lucide-react-native', 'uuid'];
const transformIgnorePatterns = [`node_modules/(?!(${esModules.join('|')})/)`];

module.exports = {
    // With an empty cache, Babel transforms React Native's lazily loaded modules during the first test.
    testTimeout: 120_000,
    projects: [
        {
            displayName: 'logic',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/test/{rules,services,utils,standIns,scenario,project}/**/*.test.ts'],
            transformIgnorePatterns,
        },
        {
            displayName: 'app',
            preset: '@react-native/jest-preset',
            resolver: 'react-native-reanimated/jest/resolver',
            testMatch: ['<rootDir>/test/{screens,native}/**/*.test.{ts,tsx}'],
            transform: { '\\.mjs$': 'babel-jest' },
            transformIgnorePatterns,
            setupFiles: ['react-native-gesture-handler/jestSetup'],
        },
    ],
};
