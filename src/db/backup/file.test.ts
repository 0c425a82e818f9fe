import assert from 'node:assert/strict';
import { test } from 'node:test';

import { context, rulesWith, scoredContest } from '../../../testing/contests';
import { recordOf } from '../../../testing/device';
import { DEFAULT_SETTINGS } from '../settings';
import { type Backup, backupFromJson, writeBackup } from './file';

const scored = scoredContest(2);
const contest = {
  ...scored,
  teams: scored.teams.map((team, at) => ({ ...team, directoryId: `record-${at}`, revision: 2, declinedRevision: 3 })),
};

// `Required`, so that a field that is added to a record has to be added here.
const record: Required<Backup['directory'][number]> = {
  ...recordOf(contest.teams[0]),
  revision: 4,
  edits: { name: { revision: 3, at: context.now }, merge: { revision: 4 } },
  hidden: true,
  formerIds: ['record-1'],
};

const backup: Backup = {
  createdAt: context.now,
  contests: [contest],
  directory: [record],
  ruleSets: [rulesWith({ id: 'own', name: 'Müller & Sons 🔥' })],
  settings: { ...DEFAULT_SETTINGS, largeDigits: true },
};

const file = () => JSON.parse(writeBackup(backup));

test('a backup is read back whole', () => assert.deepEqual(backupFromJson(file()), backup));

for (const [fault, spoil, cause] of [
  ['a newer version', (json) => (json.backupVersion = 2), /newer version/],
  ['no directory', (json) => delete json.directory, /directory: It is missing/],
  ['a bad team', (json) => (json.directory[0].name = 7), /Directory team 1, name: It must be text/],
  ['a nameless team', (json) => (json.directory[0].name = ''), /A name cannot be blank/],
  ['a bad rule set', (json) => (json.ruleSets[0].criteria = []), /Rule set 1, criteria/],
  ['a bad setting', (json) => (json.settings.theme = 'pink'), /settings.theme/],
  ['a bad card', (json) => (json.contests[0].scoreCards[2].values = 9), /Contest 1: Score card 3/],
  ['a bad link', (json) => (json.contests[0].directoryLinks[0].revision = -1), /Contest 1: directoryLinks/],
  ['a contest twice', (json) => json.contests.push(json.contests[0]), /Two contests have the same id/],
  ['a team twice', (json) => json.directory.push(json.directory[0]), /Two directory teams/],
  ['too many teams', (json) => (json.directory = Array(20_001).fill(record)), /at most 20,000 teams/],
] as const) {
  test(`a backup with ${fault} is refused with its cause`, () => {
    const json = file();
    spoil(json);
    assert.throws(() => backupFromJson(json), { title: "This file can't be read", reason: cause });
  });
}
