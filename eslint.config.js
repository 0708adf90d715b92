const js = require('@eslint/js');
const importPlugin = require('eslint-plugin-import');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const NATIVE_LIBRARIES = [
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'expo-sqlite',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-mmkv',
  'react-native-orientation-locker',
  'react-native-pdf-thumbnail',
  'react-native-share',
  'react-native-signature-canvas',
  'react-native-webview',
  'react-native-zip-archive',
];
const UI_LIBRARIES = ['react', 'react-native', ...NATIVE_LIBRARIES];
const UI_DIRECTORIES = ['screens', 'components', 'hooks', 'adapters'];
const HERMES_MESSAGE = 'Hermes in React Native 0.86 lacks this API.';

function restrictImports(filePattern, directories, libraries) {
  const directoryPattern = ['dev', 'test-utils', ...directories].join('|');
  const message = `${filePattern} must not import this; see docs/architecture.md.`;
  return {
    files: [filePattern],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: libraries.map(name => ({ name, message })),
          patterns: [{ regex: `^[./]+/(${directoryPattern})(/|$)`, message }],
        },
      ],
    },
  };
}

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'Buffer', 'WebAssembly', 'Iterator'].map(name => ({
      name,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'RegExp', property: 'escape' },
      { object: 'StyleSheet', property: 'absoluteFillObject' },
    ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      'Literal[regex.flags=/v/]',
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
      // Iterator helpers, such as map.values().filter().
      'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]',
    ].map(selector => ({ selector, message: HERMES_MESSAGE })),
  ],
};

module.exports = [
  { ignores: ['android', 'ios', 'build', 'coverage', 'test-results', '.expo'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    plugins: { import: importPlugin },
    settings: {
      react: { version: 'detect' },
      'import/ignore': ['node_modules'],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import/named': 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/prop-types': 'off',
    },
  },
  {
    files: ['{src,dev,test-utils}/**/*.js'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    ignores: ['src/**', 'index.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{dev,e2e,benchmarks}/**/*.{js,mjs}'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['{__tests__,test-utils}/**/*.js'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['src/**/*.js', 'index.js'],
    languageOptions: {
      globals: {
        clearTimeout: 'readonly',
        requestAnimationFrame: 'readonly',
        setTimeout: 'readonly',
        TextEncoder: 'readonly',
      },
    },
    rules: hermesRules,
  },
  restrictImports('index.js', [], NATIVE_LIBRARIES),
  restrictImports('src/**/*.js', ['adapters'], NATIVE_LIBRARIES),
  restrictImports(
    'src/screens/**/*.js',
    ['adapters', 'database'],
    NATIVE_LIBRARIES,
  ),
  restrictImports(
    'src/{components,hooks}/**/*.js',
    ['adapters', 'database', 'screens'],
    NATIVE_LIBRARIES,
  ),
  restrictImports('src/services/**/*.js', UI_DIRECTORIES, UI_LIBRARIES),
  restrictImports(
    'src/database/**/*.js',
    [...UI_DIRECTORIES, 'services', 'pdf'],
    UI_LIBRARIES,
  ),
  restrictImports(
    'src/pdf/**/*.js',
    [...UI_DIRECTORIES, 'services', 'database'],
    UI_LIBRARIES,
  ),
  restrictImports(
    'src/domain/**/*.js',
    [...UI_DIRECTORIES, 'services', 'database', 'pdf'],
    UI_LIBRARIES,
  ),
  restrictImports(
    'src/adapters/**/*.js',
    ['screens', 'components', 'services', 'database', 'pdf'],
    [],
  ),
];
