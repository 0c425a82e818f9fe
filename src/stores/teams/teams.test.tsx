import { afterEach, expect, jest, test } from '@jest/globals';

import { testContext } from '../../../testing/contests';
import { team } from '../../../testing/teams';
import { KANSAS_CITY } from '../../contest/rules/presets';
import { newContest } from '../../contest/setup/newContest';
import { recordFor } from '../../directory/records';
import { repository } from '../../services/deviceRepository';
import { createContest, currentContest, openContest } from '../contests/contests';
import { directoryTeams } from './directory';
import { editRecord, hideRecord } from './directoryEdits';
import { editTeam, enterNewTeam } from './teams';

// Before the contests' day in every time zone.
const mockContext = { ...testContext(), now: '2027-05-10T12:00:00.000Z' };
jest.mock('../../services/editContext', () => ({ editContext: () => mockContext }));

afterEach(() => void jest.restoreAllMocks());

function contestEntering(details: ReturnType<typeof team>) {
  createContest((context) => newContest({ name: 'Spring Smoke', date: '2027-05-15', rules: KANSAS_CITY }, context));
  enterNewTeam({ details, turnInNumber: 101 });
  const { id, teams } = currentContest();
  return { id, entered: teams[0], record: recordFor(directoryTeams(), teams[0].directoryId) };
}

test('a team typed again next year reuses its record', () => {
  const first = contestEntering(team('Hogs', { phone: '+18165550100', email: 'pat@example.com' }));
  const second = contestEntering(team('Hogs', { phone: '+18165550100', address: '4 Elm St' }));
  expect(second.record).toMatchObject({ id: first.record.id, email: 'pat@example.com', address: '4 Elm St' });
});

test('edits pass at once between the open contest and the directory', () => {
  const { entered, record } = contestEntering(team('Pigs'));
  editTeam(entered, { details: team('Pigs', { captainName: 'Pat' }), turnInNumber: 101 });
  const edited = recordFor(directoryTeams(), record.id);
  expect(edited.captainName).toBe('Pat');
  editRecord(edited, team('Wild Pigs'));
  expect(currentContest().teams[0].name).toBe('Wild Pigs');
});

test('a contest that cannot store its catching up still opens, and catches up the next time', () => {
  const { id, record } = contestEntering(team('Ember'));
  contestEntering(team('Other'));
  editRecord(record, team('Ember Street'));
  jest.spyOn(repository, 'commit').mockImplementationOnce(() => {
    throw new Error('Storage is full');
  });
  expect(openContest(id).teams[0].name).toBe('Ember');
  expect(openContest(id).teams[0].name).toBe('Ember Street');
  expect(repository.readContest(id).teams[0].name).toBe('Ember Street');
});

test('deleting a team writes to no contest, even one that has yet to catch up', () => {
  const { id, record } = contestEntering(team('Cinder'));
  contestEntering(team('Another'));
  editRecord(record, team('Cinder Crew'));
  const commit = jest.spyOn(repository, 'commit').mockImplementationOnce(() => {
    throw new Error('Storage is full');
  });
  openContest(id);
  hideRecord(recordFor(directoryTeams(), record.id));
  expect(commit).toHaveBeenLastCalledWith({ directory: directoryTeams() });
  expect(recordFor(directoryTeams(), record.id).hidden).toBe(true);
});
