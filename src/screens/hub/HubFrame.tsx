import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { Frame } from '../../components/Screen';
import { percentComplete, STATUS_LABELS, statusOf } from '../../contest/progress';
import { useContest } from '../../hooks/useContest';
import type { HelpTopic, HubRoutes } from '../../navigation/routes';

const TOPICS: Record<keyof HubRoutes, HelpTopic> = {
  Teams: 'teams',
  Judges: 'judges',
  Categories: 'categories',
  Scoring: 'scoring',
  Results: 'results',
};

export function HubFrame({ tab, children }: PropsWithChildren<{ readonly tab: keyof HubRoutes }>) {
  const navigation = useNavigation();
  const contest = useContest();
  const [menuOpen, setMenuOpen] = useState(false);
  return (
    <Frame
      reachesBottom
      title={contest.name}
      subtitle={`${STATUS_LABELS[statusOf(contest)]} · ${percentComplete(contest)}% complete`}
      help={TOPICS[tab]}
      actions={
        <>
          <IconButton icon="tune" label="Rules" onPress={() => navigation.navigate('Rules')} />
          <IconButton icon="more-vert" label="Contest menu" onPress={() => setMenuOpen(true)} />
        </>
      }
    >
      {children}
      {menuOpen && (
        <MenuSheet
          title={contest.name}
          onClose={() => setMenuOpen(false)}
          items={[
            !contest.finalized && {
              icon: 'edit',
              title: 'Name and date',
              onPress: () => navigation.navigate('ContestDetails'),
            },
            { icon: 'print', title: 'Contest kit', onPress: () => navigation.navigate('ContestKit') },
          ]}
        />
      )}
    </Frame>
  );
}
