import { readdirSync } from 'node:fs';

import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const APP = ['./index.js', './App.js', './components', './includes'];

/** The folders of each part, lowest first. Each may import only from those before it, so there can be no cycle. */
const LAYERS = {
    functions: 'common containers download storage gtfs search places streets network nightly serving',
    'functions/nightly': 'list poles feeds link refresh',
    'functions/serving': 'entitlement fares stops timetable live routing highway journey http',
    includes:
        'text api stores offline phone hooks premium live map buses reminders search approach route highway timetable journey rides clips',
    components:
        'ui live premium map phone reminders journey search buses other clips route timetable rides highway approach'
};

const layerBorders = Object.entries(LAYERS).flatMap(([part, names]) => {
    const folders = names.split(' ').map(name => `./${part}/${name}`);
    const unlisted = readdirSync(new URL(part, import.meta.url), { withFileTypes: true }).find(
        entry => entry.isDirectory() && entry.name !== 'node_modules' && !names.split(' ').includes(entry.name)
    );
    if (unlisted) {
        throw new Error(`Give ${part}/${unlisted.name} its place among the LAYERS in eslint.config.js.`);
    }
    const message = 'That folder is a higher layer. Move the shared part down.';
    return folders.slice(0, -1).map((target, at) => ({ target, from: folders.slice(at + 1), message }));
});

const BORDERS = [
    {
        target: [...APP, './functions', './scripts'],
        from: ['./dev', './test', './bench'],
        message: 'Stand-ins are handed in from dev/. The product never imports them.'
    },
    { target: APP, from: './functions', except: ['./common'], message: 'The app shares only functions/common.' },
    { target: './functions', from: [...APP, './scripts'], message: 'functions/ is deployed on its own.' },
    {
        target: './functions/serving',
        from: './functions/nightly',
        message: 'The nightly side and the serving side meet only at the stored network.'
    },
    { target: './includes', from: './components', message: 'includes/ holds nothing visual.' },
    ...layerBorders
];

export default [
    { ignores: ['**/.cache', '**/.expo', '**/dist', 'test-results', 'android', 'ios'] },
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
