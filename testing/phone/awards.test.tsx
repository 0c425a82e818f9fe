import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'react-native';

import { editContest } from '../../src/stores/contests/contests';
import { contestOf, times } from '../contests';
import { countyFair, withCount } from '../countyFair';
import { paying } from '../prizes';
import { withTeamNames } from '../reports';
import { launchWith, shows, showsId, tap, tapId } from './app';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const hidesStatusBar = () => screen.UNSAFE_queryAllByType(StatusBar).some(({ props }) => props.hidden);

test('awards mode takes the whole screen, keeps it awake, and calls a place with its prize', async () => {
  const contest = withTeamNames(contestOf({ Ribs: [times(6, '999'), times(6, '888')] }), ['Ash', 'Birch']);
  await launchWith(paying(contest, { Ribs: [10000, 5000] }));
  await tapId('tab-results');
  await tap('Awards mode');
  const stage = await showsId('stage');
  await act(async () => fireEvent(stage, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } }));
  expect(useKeepAwake).toHaveBeenCalled();
  expect(hidesStatusBar()).toBe(true);

  await tap('Next');
  await tapId('stage');
  expect(await showsId('call-team')).toHaveTextContent('Birch');
  expect(await showsId('call-prize')).toHaveTextContent('$50');
  await shows('Next: 1st place, Ash');
  await tap('Leave awards mode');
  expect(hidesStatusBar()).toBe(false);
});

test.each(['Winners PDF', 'Team PDFs'])('%s cannot be printed once a score goes missing under it', async (report) => {
  await launchWith(countyFair());
  await tapId('tab-results');
  await tap(report);
  await shows('Print');
  await act(async () => editContest((contest) => withCount(contest, 101, undefined)));
  await shows('A score is missing or in conflict');
  expect(screen.queryByText('Print')).toBeNull();
});
