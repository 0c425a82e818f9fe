import assert from 'node:assert/strict';
import { test } from 'node:test';

import { z } from 'zod';

import { randomId } from './randomId.web';

test("a browser's ids are distinct version 4 UUIDs", () => {
  const ids = z.array(z.uuidv4()).parse(Array.from({ length: 500 }, randomId));
  assert.equal(new Set(ids).size, 500);
});
