const js = require('@eslint/js');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const folders = (...names) => ({
    regex: `^(\\.\\.?/)+(src/)?(${names.join('|')})(/|$)`,
    message: 'Imports run one way: screens, components, state, engine. Services come by context.',
});
const platform = {
    regex: '^(react|expo|@expo|@react|@shopify)',
    message: 'The engine is pure JavaScript.',
};
const wholeLodash = { regex: '^lodash$', message: "Import one function: 'lodash/get.js'." };

const forbid = (files, names, ...others) => ({
    files,
    rules: {
        'no-restricted-imports': [
            'error',
            { patterns: [folders('dev', 'test', 'bench', ...names), wholeLodash, ...others] },
        ],
    },
});

const everywhere = Object.fromEntries(
    ['AbortController', 'TextDecoder', 'TextEncoder', 'atob', 'btoa'].map((name) => [name, false]),
);

// Browsers and Node have these, so no test would show that they throw on a phone.
const missingInHermes = [
    ...['throwIfAborted', 'toSorted'].map((property) => ({ property })),
    ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
        (property) => ({ object: 'Intl', property }),
    ),
    { object: 'Array', property: 'fromAsync' },
    { object: 'signal', property: 'reason' },
].map((api) => ({ ...api, message: 'Hermes or React Native does not implement it.' }));

module.exports = [
    {
        ignores: [
            '**/dist/',
            '**/.expo/',
            '**/public/onnxruntime/',
            'ios/',
            'android/',
            'test-results/',
            'bench/out/',
        ],
    },
    js.configs.recommended,
    react.configs.flat.recommended,
    react.configs.flat['jsx-runtime'],
    {
        plugins: { 'react-hooks': reactHooks },
        settings: { react: { version: 'detect' } },
        languageOptions: { globals: everywhere },
        rules: {
            eqeqeq: 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
            'react/prop-types': 'off',
            'react-hooks/rules-of-hooks': 'error',
            'react-hooks/exhaustive-deps': 'error',
        },
    },
    {
        files: ['App.js', 'src/**'],
        ignores: ['src/engine/**'],
        languageOptions: { globals: { ...globals['shared-node-browser'], require: false } },
        rules: { 'no-console': 'error', 'react/jsx-no-literals': 'error' },
    },
    {
        files: ['public/**', 'src/api/**', 'src/**/*.web.js'],
        languageOptions: { globals: globals.browser },
    },
    {
        files: ['*.config.js', '{bench,dev,plugins,scripts,test}/**'],
        languageOptions: { globals: { ...globals.node, ...globals.browser } },
    },
    {
        files: ['src/**'],
        ignores: ['src/**/*.web.js'],
        rules: { 'no-restricted-properties': ['error', ...missingInHermes] },
    },
    { files: ['test/**'], languageOptions: { globals: globals.jest } },
    forbid(['index.js'], []),
    forbid(['App.js', 'src/screens/**'], ['api']),
    forbid(['src/components/**'], ['api', 'screens']),
    forbid(['src/{state,styles}/**'], ['api', 'screens', 'components']),
    forbid(['src/{utilities,locales}/**'], ['api', 'screens', 'components', 'state']),
    forbid(['src/api/**'], ['screens', 'components', 'state']),
    forbid(
        ['src/engine/**'],
        ['api', 'screens', 'components', 'state', 'styles', 'locales', 'utilities'],
        platform,
    ),
];
