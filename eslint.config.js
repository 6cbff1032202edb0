import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const APP = ['./index.js', './App.js', './components', './includes'];

const MEET_AT_THE_NETWORK = 'The nightly side and the serving side meet only at the stored network.';

const BORDERS = [
    {
        target: [...APP, './functions', './scripts'],
        from: ['./dev', './test', './bench'],
        message: 'Stand-ins are handed in from dev/. The product never imports them.'
    },
    { target: APP, from: './functions', except: ['./common'], message: 'The app shares only functions/common.' },
    { target: './functions', from: [...APP, './scripts'], message: 'functions/ is deployed on its own.' },
    { target: './functions/common', from: './functions', except: ['./common'], message: 'This runs on phones too.' },
    { target: './functions/serving', from: './functions/nightly', message: MEET_AT_THE_NETWORK },
    { target: './functions/nightly', from: './functions/serving', message: MEET_AT_THE_NETWORK },
    { target: './includes', from: './components', message: 'includes/ holds nothing visual.' }
];

export default [
    { ignores: ['.cache', '**/.expo', '**/dist', 'test-results', 'android', 'ios'] },
    js.configs.recommended,
    ...expo,
    {
        languageOptions: { ecmaVersion: 'latest' },
        settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
        rules: {
            curly: 'error',
            'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
            'prefer-const': ['error', { destructuring: 'all' }],
            'import/no-restricted-paths': ['error', { zones: BORDERS }],
            'import/order': [
                'error',
                { groups: ['builtin', 'external', ['parent', 'sibling', 'index']], 'newlines-between': 'always' }
            ]
        }
    },
    {
        files: ['*.config.*', '{functions,scripts,dev,test,bench}/**'],
        ignores: ['functions/common/**'],
        languageOptions: { globals: globals.node }
    },
    {
        files: ['App.js', 'index.js', '{components,includes,functions/common}/**'],
        rules: {
            'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator', 'location', 'Intl'],
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        'CallExpression > MemberExpression > Identifier.property[name=/^(toSorted|groupBy|fromAsync)$/]',
                    message: 'Not every Hermes release has this.'
                }
            ]
        }
    },
    // The peer is installed in bench/ only when the benchmark runs.
    { files: ['bench/**'], settings: { 'import/core-modules': ['minotor', 'minotor/parser'] } },
    { files: ['test/app/**'], languageOptions: { globals: globals.jest } }
];
