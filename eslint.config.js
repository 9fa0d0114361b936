const reactNativeConfig = require('@react-native/eslint-config/flat');

const deviceLibraries = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@maplibre/maplibre-react-native',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    '@sentry/*',
    'react-native-device-info',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-permissions',
    'react-native-share',
    '**/services/native/**',
  ],
  allowTypeImports: true,
  message: 'Only src/services/native/ imports a device library. Use a service interface.',
};
const developmentCode = { group: ['**/dev/**'], message: 'src/ must not import dev/.' };
const screens = { group: ['**/screens/**'], message: 'Only navigation imports screens.' };
const userInterface = {
  group: ['**/components/**', '**/navigation/**'],
  message: 'Data and service layers must not import the user interface.',
};
const react = { regex: '^react(-native)?$', message: 'The recorder runs outside React.' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const commonRestrictions = [deviceLibraries, developmentCode];

module.exports = [
  { ignores: ['server/', 'android/', 'ios/', '.cache/', 'test-results/', '**/generated/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // "void promise" marks a promise whose outcome is handled elsewhere.
      'no-void': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // Jest and Chromium provide these; Hermes does not.
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'localStorage', 'TextDecoder', 'crypto', 'Buffer'],
        ...['structuredClone', 'DOMException', 'DOMParser', 'ReadableStream'],
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXOpeningElement[name.name="Slider"] > JSXAttribute[name.name="aria-label"]',
          message: 'Only core components translate aria-label. Use accessibilityLabel.',
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted. Use [...array].sort().' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks Object.groupBy.' },
        ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'PluralRules', 'DisplayNames'].map(
          property => ({ object: 'Intl', property, message: `Hermes lacks Intl.${property}.` }),
        ),
        { object: 'AbortSignal', message: "React Native's AbortSignal has no static methods." },
        { property: 'throwIfAborted', message: "React Native's AbortSignal has only aborted." },
        { object: 'Alert', property: 'alert', message: 'Use useConfirmation or useToast.' },
      ],
    },
  },
  restrictImports(['src/**/*.{ts,tsx}'], commonRestrictions),
  restrictImports(
    ['src/{components,context,hooks}/**/*.{ts,tsx}'],
    [...commonRestrictions, screens],
  ),
  restrictImports(
    ['src/{api,offline,services,utils}/**/*.{ts,tsx}'],
    [...commonRestrictions, screens, userInterface],
  ),
  restrictImports(
    ['src/recording/**/*.ts'],
    [...commonRestrictions, screens, userInterface, react],
  ),
  restrictImports(['src/services/native/**/*.{ts,tsx}'], [developmentCode, screens, userInterface]),
];
