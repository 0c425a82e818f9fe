import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { paginate, SECTION_GAP, sumOf } from './paginate';

const PAGE_HEIGHT = 900;

const anySection = fc.record({
  headHeight: fc.integer({ min: 0, max: 100 }),
  rowHeights: fc.array(fc.integer({ min: 10, max: 250 }), { maxLength: 60, size: 'max' }),
  startsPage: fc.boolean(),
  draw: fc.constant(() => null),
});

test('every row lands once and in order, on pages that neither overflow nor strand a head', () => {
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
