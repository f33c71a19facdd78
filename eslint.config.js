const reactNative = require('@react-native/eslint-config/flat');

// A folder may import those in its own row and in the rows below.
const LAYERS = [
    ['navigation'],
    ['screens'],
    ['components', 'hooks'],
    ['context'],
    ['services'],
    ['rules'],
    ['utils'],
    ['theme', 'assets', 'constants'],
    ['types'],
];

const forbid = (files, folders) => ({
    files,
    rules: {
        'no-restricted-imports': [
            'error',
            {
                paths: [
                    {
                        name: 'lucide-react-native',
                        allowTypeImports: true,
                        message: 'Import each icon from lucide-react-native/icons/: the barrel adds 2 MB.',
                    },
                ],
                patterns: [
                    {
                        regex: `^[./]+/(src/)?(${[...folders, 'dev', 'test'].join('|')})(/|$)`,
                        message: 'Imports run one way: see docs/architecture.md.',
                    },
                ],
            },
        ],
    },
});

const above = row => LAYERS.slice(0, row).flat();

module.exports = [
    { ignores: ['**/build/', '**/.build/', 'ios/', 'vendor/', 'coverage/', 'test-results/'] },
    ...reactNative,
    {
        rules: {
            'no-console': 'error',
            quotes: ['error', 'single', { avoidEscape: true, allowTemplateLiterals: true }],
        },
    },
    forbid(['index.js'], []),
    forbid(['App.tsx'], ['native']),
    forbid(['src/native/**'], above(LAYERS.findIndex(row => row.includes('utils')))),
    ...LAYERS.map((row, index) =>
        forbid(
            row.map(folder => `src/${folder}/**`),
            ['native', ...above(index)],
        ),
    ),
];
