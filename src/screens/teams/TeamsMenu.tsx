import { useNavigation } from '@react-navigation/native';

import { MenuSheet } from '../../components/MenuSheet';
import { divisionsOf, hasDivisions } from '../../contest/teams/divisions';
import type { Contest } from '../../contest/types';
import { inNameOrder } from '../../directory/search';
import { useAttempt } from '../../hooks/useAttempt';
import { askToShuffle } from '../../stores/teams/turnInNumbers';
import { useMailingItems } from '../directory/useMailingItems';
import { DoubleBlindRow } from './DoubleBlindRow';

export function TeamsMenu({ contest, onClose }: { readonly contest: Contest; readonly onClose: () => void }) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  // By name, since a list in turn-in order would give the blind numbers away.
  const mailing = useMailingItems(inNameOrder(contest.teams), `${contest.name} teams`);
  const isOpen = !contest.finalized;

  return (
    <MenuSheet
      title="Teams"
      onClose={onClose}
      items={[
        isOpen && {
          icon: 'upload-file',
          title: 'Import a list',
          detail: 'A spreadsheet, a CSV file or pasted rows',
          onPress: () => navigation.navigate('ImportTeams', { into: 'contest' }),
        },
        (isOpen || hasDivisions(contest)) && {
          icon: 'call-split',
          title: 'Divisions',
          detail:
            divisionsOf(contest)
              .map(({ name }) => name)
              .join(', ') || 'Such as Pro and Backyard, each with its own places',
          onPress: () => navigation.navigate('Divisions'),
        },
        {
          icon: 'assignment',
          title: 'Roster',
          detail: 'A sign-in sheet for the cooks’ meeting',
          disabled: contest.teams.length === 0,
          onPress: () => navigation.navigate('Roster'),
        },
        isOpen && {
          icon: 'shuffle',
          title: 'Shuffle turn-in numbers',
          detail: 'So that sign-up order gives nothing away',
          disabled: contest.teams.length < 2,
          onPress: () => attempt(askToShuffle),
        },
        ...mailing,
      ]}
    >
      {isOpen && <DoubleBlindRow contest={contest} onClose={onClose} />}
    </MenuSheet>
  );
}
