// Stands in for services/billing/deviceBilling, by loading it as a release build would.
import { jest } from '@jest/globals';

jest.mock('expo-iap/build/ExpoIapModule', () => jest.requireActual('./iapModule'));

// Loaded first, so that only the choice between them is made without __DEV__.
jest.requireActual('../../src/services/billing/phoneStore');
jest.requireActual('../../src/services/billing/testStore');
globalThis.__DEV__ = false;
export const { billing } = jest.requireActual('../../src/services/billing/deviceBilling');
globalThis.__DEV__ = true;
