import 'react-native-gesture-handler/jestSetup';

import { jest } from '@jest/globals';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// Phones have no Buffer. Seeing Node's, the decoder would take Expo's UTF-8-only TextDecoder for a full one.
jest.mock('@exodus/bytes/encoding.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const encoding = jest.requireActual('@exodus/bytes/encoding.js');
  globalThis.Buffer = Buffer;
  return encoding;
});
