import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { Frame } from '../../components/Screen';
import { percentComplete, STATUS_LABELS, statusOf } from '../../contest/progress';
import { useContest } from '../../hooks/useContest';
import type { HelpTopic, HubRoutes } from '../../routes/routes';
import { LeadBanner } from '../phones/LeadBanner';
import { UnsavedBanner, UnsavedVotesBanner } from '../scoring/UnsavedBanner';
import { ReadOnlyBanner } from '../subscription/ReadOnlyBanner';
import { HubMenu } from './HubMenu';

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
      {tab !== 'Results' && <LeadBanner contest={contest} />}
      {tab !== 'Results' && <ReadOnlyBanner contest={contest} />}
      {tab !== 'Scoring' && <UnsavedBanner contest={contest} />}
      <UnsavedVotesBanner contest={contest} />
      {children}
      {menuOpen && <HubMenu contest={contest} onClose={() => setMenuOpen(false)} />}
    </Frame>
  );
}
