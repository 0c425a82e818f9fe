import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { storedPhone } from './phone';

test('the short way with North American numbers agrees with the library for every area code', () => {
  for (let area = 200; area < 1000; area += 1) {
    for (const typed of [`${area}0550100`, `(${area}) 555-0100`, `1-${area}-310-0100`, `+1 ${area}.555.0100`]) {
      for (const region of ['US', 'CA'] as const) {
        assert.equal(storedPhone(typed, region), parsePhoneNumberFromString(typed, region).number);
      }
    }
  }
});
