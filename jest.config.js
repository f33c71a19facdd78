const esModules = ['(jest-)?react-native.*', '@react-native.*', '@react-navigation', 'lucide-react-native', 'uuid'];
const transformIgnorePatterns = [`node_modules/(?!(${esModules.join('|')})/)`];

module.exports = {
    projects: [
        {
            displayName: 'logic',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/test/{rules,services,standIns,scenario,project}/**/*.test.ts'],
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
