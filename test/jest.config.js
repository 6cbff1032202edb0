const UNTRANSPILED = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    '@shopify',
    'firebase',
    '@firebase',
    'i18n-js',
    'make-plural',
    'geolib'
];

const onPlatform = platform => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: `${import.meta.dirname}/..`,
    roots: ['<rootDir>/test/app'],
    testMatch: ['<rootDir>/test/app/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/app/NativeModules.js'],
    transform: {
        '\\.m?[jt]sx?$': [
            'babel-jest',
            { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } }
        ]
    },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`]
});

export default { projects: ['ios', 'android'].map(onPlatform), testTimeout: 60_000 };
