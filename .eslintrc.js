// Native libraries that reach the app only through an adapter in `services`.
const ADAPTED_LIBRARIES = [
  '@adrianso/react-native-device-brightness',
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'lottie-react-native',
  'react-native-config',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-nitro-sound',
  'react-native-pager-view',
  'react-native-permissions',
];

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/__tests__/**', 'react-dom', 'react-native-web'],
  message: 'Release code cannot import development code.',
};
const NATIVE_IMPORTS = {
  group: ['**/services/native/**', './native/**', '../native/**'].concat(
    ADAPTED_LIBRARIES,
  ),
  message: 'Only entry points import native adapters. Call useServices().',
};
const API_IMPORTS = {
  group: ['**/services/api/**', 'axios'],
  message: 'Screens reach the API through hooks, and ui/ does not reach it.',
};

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  message: 'Colour literals belong in src/ui/stylesheets/.',
};
const ENVIRONMENT_BRANCH = {
  selector:
    "Identifier[name=/^(__DEV__|NODE_ENV)$/], BinaryExpression > Literal[value='web']",
  message: 'src/ has no environment branches. Pass an adapter instead.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android', '/ios', '/server', '/output', '/coverage'],
  rules: {
    // Babel and Vite both use the automatic JSX runtime.
    'react/react-in-jsx-scope': 'off',
    'no-undef': 'error',
  },
  overrides: [
    {
      files: ['index.js', 'src/services/native/**'],
      excludedFiles: ['dev/**'],
      rules: restrictImports(DEV_IMPORTS),
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/services/native/**'],
      rules: restrictImports(DEV_IMPORTS, NATIVE_IMPORTS),
    },
    {
      files: ['src/screens/**', 'src/ui/**'],
      rules: restrictImports(DEV_IMPORTS, NATIVE_IMPORTS, API_IMPORTS),
    },
    {
      files: ['src/**'],
      rules: { 'no-restricted-syntax': ['error', ENVIRONMENT_BRANCH] },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/ui/stylesheets/**'],
      rules: {
        'no-restricted-syntax': ['error', ENVIRONMENT_BRANCH, COLOR_LITERAL],
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
      },
    },
    {
      files: ['__tests__/**'],
      env: { jest: true, node: true },
    },
    {
      files: ['dev/web/**', 'e2e/**'],
      env: { browser: true },
    },
    {
      files: ['*.mjs'],
      env: { node: true, es2022: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
  ],
};
