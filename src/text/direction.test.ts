import assert from 'node:assert/strict';
import { test } from 'node:test';

import { withFiguresInOrder } from './direction';

const isolated = (words: string) => `\u2067${words}\u2069`;

test('every direction control is left out', () => {
  const basicPlane = Array.from({ length: 0xd800 }, (_, code) => String.fromCharCode(code)).join('');
  const controls = basicPlane.match(/\p{Bidi_Control}/gu);
  assert.equal(controls.length, 12);
  for (const control of controls) assert.equal(withFiguresInOrder(`Ribs${control}, box 101`), 'Ribs, box 101');
});

test('right-to-left words are kept together, and apart from the figures and tags beside them', () => {
  assert.equal(withFiguresInOrder('Tie broken by טעם · 45 to 44'), `Tie broken by ${isolated('טעם')} · 45 to 44`);
  assert.equal(withFiguresInOrder('لحم بقري, box 101'), `${isolated('لحم بقري')}, box 101`);
  assert.equal(
    withFiguresInOrder('<td>אש &amp; עשן</td><td>מנגל</td><td>180</td>'),
    `<td>${isolated('אש &amp; עשן')}</td><td>${isolated('מנגל')}</td><td>180</td>`,
  );
});

test('other text is left as typed', () => {
  for (const name of ['Müller & Sons <BBQ> 🔥 2', '👨‍🍳 Chef 1', 'אש ועשן']) assert.equal(withFiguresInOrder(name), name);
});
