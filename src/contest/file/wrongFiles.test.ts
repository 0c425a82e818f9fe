import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { zipSync } from 'fflate';

import { scoredContest } from '../../../testing/contests';
import { textOfList } from '../../directory/teamList/decode';
import { contestFromJson, readContestFile } from './read';
import { contestAsJson, writeContestFile } from './write';

const contest = scoredContest(2);
const refusal = (reason: RegExp) => ({ title: "This file can't be read", reason });

const WRONG_FILES: [RegExp, Uint8Array][] = [
  [/^It is a PDF, not a/, Buffer.from('%PDF-1.4\n%\xd3\xeb\xe9\xe1\n1 0 obj', 'latin1')],
  [/^It is a picture, not a/, readFileSync('assets/icon.png')],
  [/^It is a picture, not a/, Buffer.from('\xff\xd8\xff\xe0\0\x10JFIF\0', 'latin1')],
  [/^It is a picture, not a/, Buffer.from('\0\0\0\x18ftypheic\0\0\0\0', 'latin1')],
  [/^It is a zip archive or a workbook/, zipSync({ 'xl/workbook.xml': Buffer.from('<workbook/>') })],
  [/^It is a workbook or a document/, Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  [/^It is not a (contest|CSV or text) file/, Buffer.from('1f8b0800000000000003', 'hex')],
];

test('a PDF, a picture, a zip or a workbook is named as such, whether given as a contest or as a team list', () => {
  for (const [reason, bytes] of WRONG_FILES) {
    assert.throws(() => readContestFile(bytes), refusal(reason));
    assert.throws(() => textOfList(bytes), refusal(reason));
  }
});

test('a team list given as a contest, and a contest given as a team list, each say where they go', () => {
  for (const list of ['Team,Captain\nEmber Crew,Pat Lee', '"Team";"Captain"\n"Ember Crew";"Pat Lee"']) {
    assert.throws(() => readContestFile(Buffer.from(list)), refusal(/team list.*Import a list/));
  }
  assert.throws(() => textOfList(Buffer.from(writeContestFile(contest))), refusal(/contest file.*Use Import/));
});

test('a damaged file is refused without the words of the JSON parser', () => {
  const text = writeContestFile(contest);
  const reason = /^It is damaged or cut short\. Ask for it to be shared again\.$/;
  for (const damaged of [text.replace('"teams":', '"teams"'), text.slice(0, 9), `Sent from my phone\n${text}`]) {
    assert.throws(() => readContestFile(Buffer.from(damaged)), refusal(reason));
  }
});

/** A long list of one faulty record, which counts how many of them are looked at. */
function watchedList(length: number, record: unknown) {
  const watch = { reads: 0 };
  const list = new Proxy(Array(length).fill(record), {
    get(target, key) {
      if (typeof key === 'string' && /^\d+$/.test(key)) watch.reads += 1;
      return target[key];
    },
  });
  return { list, watch };
}

function refuseWith(reason: RegExp, change: (file) => unknown) {
  const file = structuredClone(contestAsJson(contest));
  change(file);
  assert.throws(() => contestFromJson(file), refusal(reason));
}

test('a list of faulty records is read no further than the first', () => {
  const lists = Object.entries(contestAsJson(contest)).filter(([, value]) => Array.isArray(value));
  assert.equal(lists.length, 9);
  for (const name of [...lists.map(([key]) => key), 'divisions', 'trays', 'history']) {
    for (const record of [0, {}, { kind: 'reopened', at: 'noon' }]) {
      const { list, watch } = watchedList(name === 'history' ? 1_000_000 : 20, record);
      refuseWith(/^[\w -]+ 1\b/, (file) => (file[name] = list));
      assert.equal(watch.reads, 1, name);
    }
  }
});

test('so is a faulty record of changes', () => {
  for (const name of ['words', 'rows']) {
    const { list, watch } = watchedList(1_000_000, {});
    refuseWith(/^changes\./, (file) => (file.changes[name] = list));
    assert.equal(watch.reads, 1, name);
  }
});

test('a huge list inside a record is refused unread', () => {
  const { list, watch } = watchedList(200_000, null);
  const box = { category: 'Ribs', turnInNumber: 101 };
  const changes = [
    (file) => (file.contest.retiredNumbers = list),
    (file) => (file.contest.ruleSetSnapshot.allowedValues = list),
    (file) => (file.contest.ruleSetSnapshot.tieBreakOrder = list),
    (file) => (file.scoreCards[0].values = { ...Array(200_000).fill('nine') }),
    (file) => (file.checkedWarnings = [{ ...file.scoreCards[0], keys: list }]),
    (file) =>
      (file.history = [{ at: contest.createdAt, kind: 'ruling', box, ruling: { kind: 'penalty', criteria: list } }]),
  ];
  for (const change of changes) refuseWith(/far more values/, change);
  assert.equal(watch.reads, 0);
});

test('millions of empty records are refused before they are parsed', () => {
  const unclosed = `{"schemaVersion":1,"history":[${'{},'.repeat(4_000_000)}`;
  assert.throws(() => readContestFile(Buffer.from(unclosed)), refusal(/far more records/));
});
