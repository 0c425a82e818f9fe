import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';

import { context, rulesWith, scoredContest, unscoredContest, withCards } from '../../../../testing/contests';
import { sharedFiles } from '../../../../testing/phone/expoSharing';
import { answer, clearDevice, keyUnsaved, milestonesOf, question } from '../../../../testing/phone/stores';
import { comparable, dump } from '../../../../testing/storage';
import { CONTEST_FILE_LIMIT } from '../../../contest/limits';
import { StorageFull } from '../../../db/problems';
import { mergeRecords, setHidden } from '../../../directory/edits';
import { newRecord, revised, withRecords } from '../../../directory/records';
import { standingsOf } from '../../../scoring/standings';
import { repository } from '../../../services/deviceRepository';
import { mainStorage } from '../../../services/deviceStorage';
import { earnAllowance } from '../../contests/access';
import { commitContest, commitDirectory } from '../../contests/commit';
import { useContestList } from '../../contests/contestList';
import { openContest } from '../../contests/contests';
import { changeSettings, useSettings } from '../../device/settings';
import { unsavedIn } from '../../keying/drafts';
import { usePrompts } from '../../prompts';
import { savedRuleSets, saveRuleSet } from '../../rules/ruleSets';
import { directoryTeams } from '../../teams/directory';
import { importContest } from '../importContest';
import { checkFile } from '../importFile';
import { backUpEverything } from './backUp';
import { restore, useRestorePreview } from './restore';

const spring = { ...scoredContest(4), finalized: true };
const fall = withCards(unscoredContest(3, { seed: 2, name: 'Fall Classic' }), 'Ribs', 101, '999 888');
const backyard = rulesWith({ id: 'backyard', name: 'Backyard', preset: 'custom' });

/** Two contests, and a directory in which one team is hidden, one edited and one merged away. */
async function fillDevice() {
  await importContest(spring);
  await importContest(fall);
  const [first, second, third] = directoryTeams();
  const kept = newRecord('kept', { ...third, name: 'Kept', phone: '+18165550199' });
  const edited = withRecords(directoryTeams(), [kept, revised(second, { notes: 'Needs power' }, context.now)]);
  commitDirectory(mergeRecords(setHidden(edited, first, true), kept, third, context.now));
  saveRuleSet(backyard);
  changeSettings({ theme: 'dark', defaultRuleSetId: backyard.id });
}

const everything = () => ({
  contests: repository
    .listContests()
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(({ id }) => ({
      contest: comparable(repository.readContest(id)),
      replaced: comparable(repository.readReplaced(id)),
      unsaved: unsavedIn(repository.readContest(id)),
    })),
  directory: repository.readDirectory(),
  ruleSets: savedRuleSets(),
  settings: useSettings.getState(),
});

async function backUp(): Promise<Uint8Array> {
  await backUpEverything();
  return sharedFiles.at(-1).bytes;
}

async function stepsIn(bytes: Uint8Array) {
  await checkFile(bytes).open();
  return useRestorePreview.getState().preview.steps;
}

const summary = (steps) => steps.map(({ effect, title }) => `${effect} ${title}`);
const asked = () => new Promise((resolve) => usePrompts.subscribe(() => question() && resolve(undefined)));

beforeEach(clearDevice);
afterEach(() => void jest.restoreAllMocks());

test('restored into an empty app it gives the same contests, links and directory, and twice adds nothing', async () => {
  await fillDevice();
  const before = everything();
  const bytes = await backUp();
  clearDevice();
  restore(await stepsIn(bytes));

  const after = everything();
  expect(after.contests.map(({ contest }) => milestonesOf(contest))).toEqual([['restored'], ['restored']]);
  for (const each of after.contests) each.contest.changes = each.contest.changes.slice(0, -1);
  expect(after).toEqual(before);
  expect(standingsOf(repository.readContest(spring.id))).toEqual(standingsOf(before.contests[1].contest));
  expect(await stepsIn(bytes)).toEqual([]);
});

test('an edit that a closed contest had not yet taken reaches it after a restore', async () => {
  await importContest({ ...fall, date: '2999-05-15' });
  const [record] = directoryTeams();
  commitDirectory(withRecords(directoryTeams(), [revised(record, { name: 'Renamed' }, context.now)]));
  const bytes = await backUp();
  clearDevice();
  restore(await stepsIn(bytes));
  expect(openContest(fall.id).teams[0].name).toBe('Renamed');
  expect(await stepsIn(bytes)).toEqual([]);
});

test('it holds no subscription and no allowance, and making it stores nothing', async () => {
  await fillDevice();
  earnAllowance(spring, { subscribed: true, allowedTeams: 0 });
  const stored = dump(mainStorage);
  const file = new TextDecoder().decode(await backUp());
  expect(Object.keys(JSON.parse(file)).sort().join()).toBe(
    'backupVersion,contests,createdAt,directory,ruleSets,settings',
  );
  expect(file).not.toMatch(/allowedTeams|entitlement|expiresAt/);
  expect(dump(mainStorage)).toEqual(stored);
});

/** A backup, and then a device on which everything in it has moved on, or is gone. */
async function moveOn() {
  await fillDevice();
  const bytes = await backUp();
  clearDevice();
  await importContest(fall);
  await answer('Replace', importContest(withCards(fall, 'Ribs', 102, '777')));
  keyUnsaved(fall, 101);
  commitDirectory(withRecords(directoryTeams(), [revised(directoryTeams()[0], { name: 'Renamed' }, context.now)]));
  saveRuleSet({ ...backyard, dropLowest: false });
  changeSettings({ theme: 'light' });
  return bytes;
}

test('what differs on the device is offered apart, and stays unless it is chosen', async () => {
  const bytes = await moveOn();
  const before = everything();
  const steps = await stepsIn(bytes);
  expect(summary(steps).sort()).toEqual([
    'adds Spring Smoke',
    'needed Team directory',
    'replaces Backyard',
    'replaces Details of 1 team',
    'replaces Fall Classic',
    'replaces Settings',
  ]);
  expect(steps.find(({ title }) => title === 'Fall Classic').detail).toMatch(
    /3 cards.*\n.*2 cards.*\n.*1 unsaved card/,
  );

  restore(steps.filter(({ effect }) => effect !== 'replaces'));
  const { contests, directory, ...rest } = everything();
  expect(contests[0]).toEqual(before.contests[0]);
  expect(directory).toEqual(expect.arrayContaining([...before.directory]));
  expect(rest).toEqual({ ruleSets: before.ruleSets, settings: before.settings });

  restore(await stepsIn(bytes));
  expect(comparable(repository.readReplaced(fall.id))).toEqual(before.contests[0].contest);
  expect(await stepsIn(bytes)).toEqual([]);
});

test('whichever step fails, everything is put back exactly, and the refusal says so', async () => {
  const bytes = await moveOn();
  const before = everything();
  const steps = await stepsIn(bytes);
  for (const [position, step] of [...steps, steps[0]].entries()) {
    const failing = {
      ...step,
      run: () => {
        throw new StorageFull('It is full.');
      },
    };
    const fresh = await stepsIn(bytes);
    expect(() => restore([...fresh.slice(0, position), failing])).toThrow(
      `stopped at ${step.title}. Nothing was changed.`,
    );
    expect(everything()).toEqual(before);
    expect(useContestList.getState().contests).toHaveLength(1);
  }
});

test('where a step cannot be taken back either, it says what was restored, and a second import finishes', async () => {
  await fillDevice();
  const bytes = await backUp();
  clearDevice();
  const store = repository.commit;
  jest
    .spyOn(repository, 'commit')
    .mockImplementationOnce(store)
    .mockImplementation(() => {
      throw new StorageFull('It is full.');
    });
  const steps = await stepsIn(bytes);
  expect(() => restore(steps)).toThrow(/Team directory had been restored by then/);
  jest.restoreAllMocks();
  restore(await stepsIn(bytes));
  expect(useContestList.getState().contests).toHaveLength(2);
});

test('a team that this device knows under another id is not added again, and its contest links to it', async () => {
  await importContest(spring);
  const bytes = await backUp();
  const known = directoryTeams().map((record, at) => ({ ...record, id: `own-${at}`, revision: 3 }));
  clearDevice();
  commitDirectory(known);
  restore(await stepsIn(bytes));
  expect(directoryTeams()).toEqual(known);
  expect(repository.rosterOf(spring.id)).toEqual(known.map(({ id }) => id));
});

test('it says which unsaved cards and which contests are not in the file', async () => {
  await importContest(fall);
  keyUnsaved(fall, 101);
  const twice = { ...spring, teams: spring.teams.map((team) => ({ ...team, turnInNumber: 101 })) };
  commitContest({ before: null, after: twice });
  const backingUp = backUp();
  await asked();
  expect(question().message).toContain('Fall Classic has 1 unsaved card.');
  expect(question().message).toMatch(/Spring Smoke is left out.*turn-in number 101/);
  await stepsIn(await answer('Back up anyway', backingUp));
  expect(useRestorePreview.getState().preview.backup.contests.map(({ name }) => name)).toEqual(['Fall Classic']);
});

test('a backup that would be too large to import is not made', async () => {
  await importContest(spring);
  jest.replaceProperty(CONTEST_FILE_LIMIT, 'megabytes', 0.01);
  await expect(backUpEverything()).rejects.toThrow(/The backup can't be made.*A backup can be at most/);
});
