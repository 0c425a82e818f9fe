import 'react-native-gesture-handler/jestSetup';

import { jest } from '@jest/globals';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => jest.requireActual('./expoSharing'));
jest.mock('expo-print', () => jest.requireActual('./expoPrint'));
jest.mock('expo-mail-composer', () => jest.requireActual('./expoMailComposer'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: 'DateTimePicker' }));

// A list draws only the rows that fit, and nothing has a size here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(64),
  };
});

// Phones have no Buffer. Seeing Node's, the decoder would take Expo's UTF-8-only TextDecoder for a full one.
jest.mock('@exodus/bytes/encoding.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const encoding = jest.requireActual('@exodus/bytes/encoding.js');
  globalThis.Buffer = Buffer;
  return encoding;
});

// The library looks at its platform once, so the decoder must be the first of it to load.
jest.mock('@exodus/bytes/base32.js', () => {
  jest.requireMock('@exodus/bytes/encoding.js');
  return jest.requireActual('@exodus/bytes/base32.js');
});
