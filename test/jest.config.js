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

/** These take no part of a platform, so one preset is enough for them. */
const SAME_ON_BOTH = ['billing', 'client', 'storedData'].map(name => `/${name}.test.js$`);

const onPlatform = platform => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: `${import.meta.dirname}/..`,
    roots: ['<rootDir>/test/app'],
    testMatch: ['<rootDir>/test/app/*.test.js'],
    testPathIgnorePatterns: platform === 'ios' ? [] : SAME_ON_BOTH,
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
