import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Refusal } from '../src/base/refusal';
import { readContestFile } from '../src/contest/file/read';
import { writeContestFile } from '../src/contest/file/write';
import { memoryStorage } from '../src/db/memoryStorage';
import { createRepository } from '../src/db/repository';
import { textOfList } from '../src/directory/teamList/decode';
import { sheetsIn } from '../src/directory/teamList/file';
import { standingsOf } from '../src/scoring/standings';
import { rulesWith, scoredContest, seededRandom } from './contests';
import { withNoTurnIn } from './reports';
import { listOf } from './sheets';
import { runs } from './soak';
import { workbookOf } from './workbook';

const random = seededRandom(1);
const below = (count: number) => Math.floor(random() * count);
const pick = (items) => items[below(items.length)];

function mutateBytes(text: string | Uint8Array): Buffer {
  const bytes = Buffer.from(text);
  const at = below(bytes.length);
  const [head, tail] = [bytes.subarray(0, at), bytes.subarray(at)];
  return Buffer.concat(
    pick([
      [head],
      [head, tail.subarray(below(40))],
      [head, tail.subarray(0, below(40)), tail],
      [head, Buffer.of(below(256)), tail.subarray(1)],
      [head, Buffer.from(pick(['"', ',', ';', '\t', '\r', '\n', '\0'])), tail],
    ]),
  );
}

const ODD = [undefined, null, true, 0, -1, 3, 9, 1.5, 1e300, '', ' ', '__proto__', 'random', 'x'.repeat(200), [], {}];

function mutateField(text: string): Buffer {
  const places = [];
  const file = JSON.parse(text, function (key, value) {
    if (key) places.push([this, key]);
    return value;
  });
  const [holder, key] = pick(places);
  const [donor] = pick(places.filter(([, name]) => name === key));
  holder[key] = structuredClone(random() < 0.3 ? donor[key] : pick(ODD));
  return Buffer.from(JSON.stringify(file));
}

/** Each input is either read, and passes `check`, or refused with a cause. */
function tryMany(t, mutate: () => Buffer, read: (bytes: Buffer) => unknown, check: (result) => void) {
  const counts = { read: 0, refused: 0 };
  for (let run = 0; run < runs(500, 10_000); run += 1) {
    let result;
    try {
      result = read(mutate());
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      assert.match(error.reason, /\w+ \w+/);
      counts.refused += 1;
      continue;
    }
    check(result);
    counts.read += 1;
  }
  t.diagnostic(JSON.stringify(counts));
  assert.ok(counts.read > 0 && counts.refused > 0);
}

test('a mutated contest file is refused, or scores the same once stored and once exported', (t) => {
  const text = writeContestFile(
    withNoTurnIn(scoredContest(2, { rules: rulesWith({}, ['Ribs', 'Pork']) }), 'Pork', 102),
  );
  const mutate = () => pick([mutateBytes, mutateField, mutateField])(text);
  tryMany(t, mutate, readContestFile, (contest) => {
    const storage = memoryStorage();
    createRepository(storage).commit({ contest: { before: null, after: contest } });
    const standings = standingsOf(contest);
    assert.deepEqual(standingsOf(createRepository(storage).readContest(contest.id)), standings);
    assert.deepEqual(standingsOf(readContestFile(Buffer.from(writeContestFile(contest)))), standings);
    assert.ok(standings.overall.every(({ score }) => !score || Number.isSafeInteger(score.total)));
  });
});

test('a mutated team list is refused, or gives only teams with a name', (t) => {
  const list =
    'Team,Captain,Address,Phone,Email\r\n' +
    'Ember Street,"José ""Pepe"" Peña","12 Oak St\nMacon, GA",816-555-0100,jose@example.com\r\n' +
    'Müller & Sons,Ann Müller,4 Elm Rd,(913) 555-0111,ann@example.com\r\n';
  const read = (bytes) => listOf(textOfList(bytes));
  tryMany(
    t,
    () => mutateBytes(list),
    read,
    ({ rows }) => assert.ok(rows.every(({ details, usable, skipped }) => skipped || (usable && details.name.trim()))),
  );
});

test('a mutated workbook is read or refused', async () => {
  const workbook = workbookOf({
    Teams: [
      ['Team', 'Phone'],
      ['Ember Street', 8165550100],
    ],
  });
  const outcomes = await Promise.allSettled(
    Array.from({ length: runs(200, 5000) }, () => sheetsIn(mutateBytes(workbook))),
  );
  const errors = outcomes.flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason] : []));
  assert.ok(errors.length > 0 && errors.length < outcomes.length);
  assert.deepEqual(
    errors.filter((error) => !(error instanceof Refusal)),
    [],
  );
});
