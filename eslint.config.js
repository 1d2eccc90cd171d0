const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Each directory of src/ lists the sibling directories that it may import.
const BASE_LAYERS = ['constants', 'utils'];
const ALLOWED_IMPORTS = {
  constants: [],
  utils: ['constants'],
  theme: ['constants'],
  metrics: BASE_LAYERS,
  database: BASE_LAYERS,
  adapters: BASE_LAYERS,
  fit: [...BASE_LAYERS, 'metrics'],
  forms: [...BASE_LAYERS, 'metrics'],
  services: [...BASE_LAYERS, 'metrics', 'fit', 'database'],
  hooks: [...BASE_LAYERS, 'metrics', 'theme', 'forms', 'services'],
  components: [...BASE_LAYERS, 'metrics', 'theme', 'forms', 'hooks'],
  screens: [...BASE_LAYERS, 'metrics', 'theme', 'forms', 'hooks', 'components'],
  navigation: [...BASE_LAYERS, 'theme', 'hooks', 'components', 'screens'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));
const releaseZone = { target: ['./src', './App.js', './index.js'], from: ['./dev', './test'] };

module.exports = defineConfig([
  { ignores: ['build/', 'ios/', 'android/', '**/.expo/'] },
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**/*.js', 'App.js', 'index.js'],
    ignores: ['**/*.test.js'],
    rules: { 'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }] },
  },
  { files: ['**/*.test.js', 'test/**/*.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['*.config.js', '**/*.test.js', 'plugins/**', 'dev/**', 'test/**', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.node },
  },
]);
