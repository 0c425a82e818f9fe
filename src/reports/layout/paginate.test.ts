import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { sumOf } from '../../base/lists';
import { paginate, SECTION_GAP } from './paginate';

const PAGE_HEIGHT = 900;

const anySection = fc.record({
  headHeight: fc.integer({ min: 0, max: 100 }),
  rowHeights: fc.array(fc.integer({ min: 10, max: 250 }), { maxLength: 60, size: 'max' }),
  startsPage: fc.boolean(),
  draw: fc.constant(() => null),
});

test('every row lands once and in order, on pages that neither overflow nor strand a head or a row', () => {
  fc.assert(
    fc.property(fc.array(anySection), (sections) => {
      const pages = paginate(sections, PAGE_HEIGHT);
      const rowsOf = ({ section, from, to }) => section.rowHeights.slice(from, to);
      assert.deepEqual(
        pages.flat().flatMap(rowsOf),
        sections.flatMap(({ rowHeights }) => rowHeights),
      );
      for (const parts of pages) {
        const heights = parts.map((part) => part.section.headHeight + sumOf(rowsOf(part)));
        assert.ok(parts.length > 0 && parts.every(({ from, to }) => to > from));
        assert.ok(sumOf(heights) + (parts.length - 1) * SECTION_GAP <= PAGE_HEIGHT);
        for (const { section, from, to } of parts) assert.ok(from === 0 || section.headHeight === 0 || to - from > 1);
        assert.ok(parts.slice(1).every(({ section }) => !section.startsPage));
      }
    }),
    { seed: 5 },
  );
});

test('a short section moves to the next page whole', () => {
  const section = (rows: number) => ({ headHeight: 40, rowHeights: Array(rows).fill(25), draw: () => null });
  const pages = paginate([section(26), section(10)], PAGE_HEIGHT);
  assert.deepEqual(
    pages.map((parts) => parts.map(({ from, to }) => [from, to])),
    [[[0, 26]], [[0, 10]]],
  );
});

test('a last row that would be alone takes the one before it along, unless they cannot share a page', () => {
  const spansOf = (rowHeights: number[]) =>
    paginate([{ headHeight: 40, rowHeights, draw: () => null }], PAGE_HEIGHT).map(([{ from, to }]) => to - from);
  assert.deepEqual(spansOf(Array(34).fill(25)), [34]);
  assert.deepEqual(spansOf(Array(35).fill(25)), [33, 2]);
  assert.deepEqual(spansOf(Array(5).fill(400)), [1, 2, 2]);
  assert.deepEqual(spansOf([100, 500, 500]), [2, 1]);
});
