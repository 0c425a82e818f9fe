import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, contestOf, times } from '../../../testing/contests';
import { entryOf, penaltyOn } from '../entries';
import { readContestFile } from '../file/read';
import { writeContestFile } from '../file/write';
import { changeRules } from '../rules/ruleEdits';
import { setRuling } from './rulings';

test('removing a criterion and adding it again neither widens nor narrows a penalty on the others', () => {
  const keyed = contestOf({ Ribs: [times(6, '999')] }, { tieBreakOrder: [] });
  const { rules } = keyed;
  const box = boxRef(keyed, 'Ribs', 101);
  const withoutTaste = { ...rules, criteria: rules.criteria.filter(({ key }) => key !== 'taste') };
  for (const criteria of [
    ['appearance', 'tenderness'],
    ['appearance', 'taste', 'tenderness'],
  ]) {
    const narrowed = changeRules(setRuling(keyed, box, { kind: 'penalty', criteria }), withoutTaste);
    const back = changeRules(readContestFile(Buffer.from(writeContestFile(narrowed))), rules);
    assert.deepEqual(penaltyOn(entryOf(back, box)), { kind: 'penalty', criteria });
  }
});
