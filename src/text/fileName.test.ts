import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fileName } from './fileName';

test('a name keeps its text, but can never leave its folder or hide', () => {
  assert.equal(fileName('Müller & Sons 🔥', '.pdf'), 'Müller & Sons 🔥.pdf');
  assert.equal(fileName('../../Smoke: <1/2>?', '.pdf'), 'Smoke 1 2.pdf');
  assert.equal(fileName('Smoke [2027] ^ Fire', '.pdf'), 'Smoke (2027) Fire.pdf');
  assert.equal(fileName('...', '.pdf'), 'Untitled.pdf');
  assert.equal(fileName('CON', '.pdf'), '_CON.pdf');
});

test('a long name fits a file system without halving a character', () => {
  assert.equal(fileName('🔥'.repeat(80), '.bbq.json'), `${'🔥'.repeat(60)}.bbq.json`);
});
