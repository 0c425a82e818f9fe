import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, scoredContest, unscoredContest } from '../../testing/contests';
import { checkChange } from './access';
import { NO_TURN_IN, setRuling } from './cards/rulings';
import { finalize, reopen } from './progress';

const FREE = { subscribed: false, allowedTeams: 0 };
const final = finalize(scoredContest(2));
const under = (change) => ({ ...final, rules: { ...final.rules, ...change } });

test('a Final contest refuses a change to any part', () => {
  const renamed = final.rules.criteria.map((criterion) => ({ ...criterion, label: 'Smoke' }));
  const changes = [
    under({ criteria: renamed }),
    under({ name: 'House rules' }),
    under({ scaleMax: 10 }),
    { ...final, name: 'Autumn Smoke' },
    { ...final, drawSeed: 'another' },
    { ...final, judges: final.judges.map((judge) => ({ ...judge, name: 'Pat' })) },
    setRuling(final, boxRef(final, 'Ribs', 101), NO_TURN_IN),
  ];
  for (const after of changes)
    assert.throws(() => checkChange({ before: final, after }, FREE), /This contest is final/);
});

test('a Final contest can show its tie method, and be reopened', () => {
  const retyped = Object.fromEntries(Object.entries({ ...final.rules, showTieMethod: true }).reverse());
  for (const after of [{ ...final, rules: retyped }, reopen(final)]) {
    assert.doesNotThrow(() => checkChange({ before: final, after }, FREE));
  }
});

test('a setup that would need more than 100,000 cards is refused before any is keyed', () => {
  const before = unscoredContest(1000);
  const withCategories = (count) => ({
    ...before,
    categories: Array.from({ length: count }, (_, id) => ({
      id: String(id),
      name: String(id),
      countsForOverall: true,
    })),
  });
  assert.doesNotThrow(() => checkChange({ before, after: withCategories(16) }, FREE));
  assert.throws(() => checkChange({ before, after: withCategories(17) }, FREE), /would need 102,000 cards/);
});
