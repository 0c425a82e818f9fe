import { expect, jest, test } from '@jest/globals';

import { boxRef, cardRef, cardsOn, rulesWith, times, unscoredContest } from '../../../testing/contests';
import { phoneWith } from '../../../testing/crew';
import { deviceWith } from '../../../testing/stores';
import { discarding } from '../../contest/conflicts/resolutions';
import { entryOf } from '../../contest/entries';
import { writeContestFile } from '../../contest/file/write';
import { statusOf } from '../../contest/progress';
import { renumberTeam } from '../../contest/teams/teamEdits';

const contestFor = (teams: number) => unscoredContest(teams, { rules: rulesWith({}, ['Chicken', 'Ribs']) });

const take = (device, text: string) => device.app.checkFile(Buffer.from(text)).open();

/** The real stores as the lead, with one helper. */
async function leading({ teams = 2, answer = (_question) => undefined, work = {} } = {}) {
  const device = deviceWith(contestFor(teams), answer);
  const helper = phoneWith();
  const helperId = device.app.addHelper({ name: 'Ann', tables: [], categoryIds: [], ...work });
  helper.take(device.app.outgoing(device.app.currentContest(), helperId));
  const hear = () => take(device, helper.send(device.app.currentContest().phoneId));
  await hear();
  return { device, helper, hear, now: () => device.app.currentContest() };
}

/** The real stores as a helper, with no subscription. */
async function helping(teams: number, answer = (_question) => undefined) {
  const device = deviceWith(unscoredContest(1, { seed: 9 }), answer);
  device.subscribed = false;
  const lead = phoneWith(contestFor(teams));
  const { id } = lead.invite('Ann');
  const hear = () => take(device, lead.send(id));
  await take(device, phoneWith(lead.contest).send(id));
  return { device, lead, hear, now: () => device.app.currentContest() };
}

async function openBox(device, box: number) {
  await device.openKeying(boxRef(device.app.currentContest(), 'Chicken', box));
}

/** The lead, once it and its helper have read one card differently. */
async function disagreeing() {
  const { device, helper, hear, now } = await leading();
  await openBox(device, 101);
  device.key('999');
  await device.app.save();
  helper.key('Chicken', 101, '888');
  await hear();
  return { device, now };
}

test('keying another phone’s cards again verifies them, and asks about a mismatch', async () => {
  const { device, helper, hear, now } = await leading({ answer: () => 'Just keyed 7' });
  helper.key('Chicken', 101, times(6, '999'));
  await hear();
  await openBox(device, 101);
  device.key(`979 ${times(5, '999')}`);
  await device.app.save();
  expect(device.asked).toMatchObject([
    { title: 'Mismatch. Which is correct?', message: expect.stringContaining('seat 1: Taste') },
  ]);
  expect(cardsOn(now(), 'Chicken', 101)).toBe(`979 ${times(5, '999')}`);
  expect(entryOf(now(), boxRef(now(), 'Chicken', 101)).cards.map(({ verified }) => verified)).toEqual([
    'corrected',
    ...Array(5).fill('ok'),
  ]);
});

test('a card that this phone keyed is still a duplicate', async () => {
  const { device, now } = await leading();
  await openBox(device, 101);
  device.key(times(6, '999'));
  await device.app.save();
  await device.app.chooseBox(now().teams[0].id);
  expect(device.asked).toMatchObject([{ title: 'Duplicate card' }]);
});

test('no warning gives away a hidden card’s values', async () => {
  const { device, helper, hear } = await leading();
  helper.key('Chicken', 101, `- ${times(5, '999')}`);
  await hear();
  await openBox(device, 101);
  device.key('555');
  expect(device.app.keyingState().findings).toEqual([]);
});

test('unsaved values outlast a merge that brings the same card, and a restart', async () => {
  const { device, helper, hear, now } = await leading();
  await openBox(device, 101);
  device.key('999 88');
  await device.leaveKeying();
  helper.key('Chicken', 101, '999');
  await hear();
  device.restart();
  expect(device.app.unsavedIn(now()).map(({ values }) => Object.values(values).join(''))).toEqual(['999', '88']);
});

test('a setup that would renumber unsaved values waits for their Save, and they then arrive as a conflict', async () => {
  const { device, lead, hear, now } = await helping(2);
  await openBox(device, 101);
  device.key('999');
  lead.edit((contest) => renumberTeam(contest, contest.teams[0].id, 102));
  const before = now();
  await expect(hear()).rejects.toMatchObject({ title: 'Unsaved scores would be lost' });
  expect(now()).toBe(before);
  await device.app.save();
  await hear();
  lead.take(device.app.outgoing(now(), lead.id));
  expect(lead.conflicts()).toEqual(['renumbered']);
});

test('a helper needs no subscription, and its directory stays empty', async () => {
  const { device, now } = await helping(6);
  await openBox(device, 101);
  device.key('999');
  await device.app.save();
  expect(cardsOn(now(), 'Chicken', 101)).toBe('999 - - - - -');
  expect(device.app.directoryTeams()).toEqual([]);
});

test('with no subscription, a lead invites for five teams only, and a read-only contest takes no merge', async () => {
  const { device, helper, hear } = await leading({ teams: 6 });
  device.subscribed = false;
  expect(() => device.app.addHelper({ name: 'Bo', tables: [], categoryIds: [] })).toThrow('Helper not invited');
  helper.key('Chicken', 101, '999');
  await expect(hear()).rejects.toMatchObject({ title: 'Scoring is read-only' });
});

test('a conflict outlasts a restart, and keeps its seat from being keyed', async () => {
  const { device, now } = await disagreeing();
  device.restart();
  expect([now().conflicts.length, statusOf(now())]).toEqual([1, 'scoring']);
  await expect(device.openKeying(cardRef(now(), 'Chicken', 101, 1))).rejects.toMatchObject({
    title: 'Card in conflict',
  });
});

test('Finalize names a helper whose assigned work has not come', async () => {
  const { device, now } = await leading({ teams: 1, work: { tables: [1] } });
  for (const category of now().categories) {
    await device.openKeying({ categoryId: category.id, teamId: now().teams[0].id });
    device.key(times(6, '999'));
    await device.app.save();
  }
  await device.app.askToFinalize();
  expect(device.asked.at(-1).message).toMatch(/Ann has not sent 12 cards of its work\. Last heard from at/);
});

test('the lead’s own file, put in place of its contest, does not lead until told to', async () => {
  const { device, now } = await leading({ answer: ({ choices }) => choices.at(-1).label });
  const file = writeContestFile(now());
  expect(JSON.parse(file).contest.phoneId).toBeUndefined();
  await take(device, file);
  const renumber = () => device.app.editContest((contest) => renumberTeam(contest, contest.teams[0].id, 200));
  expect(renumber).toThrow('Only the lead phone can do this');
  await device.app.askToTakeLead();
  renumber();
  expect(now().teams.at(-1).turnInNumber).toBe(200);
});

test('settling a conflict can be undone, and stays undone after a restart', async () => {
  const { device, now } = await disagreeing();
  const [conflict] = now().conflicts;
  device.app.settleWithUndo(conflict, discarding(conflict));
  expect(now().conflicts).toBeUndefined();
  device.undo();
  device.restart();
  expect(now().conflicts).toEqual([conflict]);
});

test('a helper’s copy that a file replaced gives its cards back, and never takes the place of the names', async () => {
  const { device, lead, now } = await helping(2, ({ choices }) => choices.at(-1).label);
  await openBox(device, 101);
  device.key('987');
  await device.app.save();
  await take(device, writeContestFile(lead.contest));
  expect(cardsOn(now(), 'Chicken', 101)).toBe('- - - - - -');
  await jest.requireActual('../files/importContest').restoreReplacedCopy();
  expect([cardsOn(now(), 'Chicken', 101), now().teams[0].name]).toEqual(['987 - - - - -', 'Ember Crew']);
});

test('a helper’s deleted copy, restored after a new invitation, gives its unsent cards to the new copy', async () => {
  const { device, lead, now } = await helping(2, ({ choices }) => choices.at(-1).label);
  await openBox(device, 101);
  device.key('987');
  await device.app.save();
  const { phoneId } = now();
  await jest.requireActual('../contests/deleteContest').deleteContest(now());
  await take(device, phoneWith(lead.contest).send(phoneId));
  const deleted = () => jest.requireActual('../contests/contestList').useContestList.getState().deleted;
  await jest.requireActual('../contests/recentlyDeleted').restoreDeleted(deleted()[0].key);
  lead.take(device.app.outgoing(now(), lead.id));
  expect([cardsOn(lead.contest, 'Chicken', 101), deleted()]).toEqual(['987 - - - - -', []]);
});
