import { useState } from 'react';

import { Button } from '../../components/Button';
import { ToggleRow } from '../../components/ToggleRow';
import type { Contest } from '../../contest/types';
import { countOf } from '../../text/wording';
import { TeamListSheet } from './TeamListSheet';

interface SeveralTeamsSheetProps {
  readonly contest: Contest;
  readonly teamIds: readonly string[];
  readonly onPick: (teamIds: readonly string[]) => void;
  readonly onClose: () => void;
}

export function SeveralTeamsSheet({ contest, teamIds, onPick, onClose }: SeveralTeamsSheetProps) {
  const [ticked, setTicked] = useState(teamIds);
  const pick = () => {
    onClose();
    onPick(ticked);
  };
  return (
    <TeamListSheet
      title="Choose teams"
      contest={contest}
      onClose={onClose}
      rowOf={({ id, name }) => (
        <ToggleRow
          flat
          kind="checkbox"
          title={name}
          value={ticked.includes(id)}
          onChange={(isOn) => setTicked(isOn ? [...ticked, id] : ticked.filter((each) => each !== id))}
        />
      )}
    >
      <Button label={`Show ${countOf(ticked.length, 'report')}`} disabled={ticked.length === 0} onPress={pick} />
    </TeamListSheet>
  );
}
