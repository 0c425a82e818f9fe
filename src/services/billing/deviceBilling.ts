import { phoneStore } from './phoneStore';
import { testStore } from './testStore';
import type { Billing } from './types';

/** Fixed when the bundle is built, so that nothing at run time can give a release build the test store. */
export const billing: Billing = __DEV__ ? testStore : phoneStore;
