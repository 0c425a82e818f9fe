import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { List } from '../../components/List';
import { Sheet } from '../../components/Sheet';
import { ToggleRow } from '../../components/ToggleRow';
import type { Contest } from '../../contest/types';

interface TraySheetProps {
  readonly contest: Contest;
  readonly offered: readonly string[];
  readonly tray: readonly string[];
  readonly confirmLabel: string;
  readonly onConfirm: (tray: readonly string[]) => void;
  readonly onClose: () => void;
}

/** Which of a table's boxes are on one slip, where the table may have taken several trays. */
export function TraySheet({ contest, offered, tray, confirmLabel, onConfirm, onClose }: TraySheetProps) {
  const [ticked, setTicked] = useState(tray.filter((id) => offered.includes(id)));
  const confirm = () => {
    onClose();
    onConfirm(ticked);
  };
  return (
    <Sheet tall title="Boxes on the slip" onClose={onClose}>
      <List
        flush
        data={contest.teams.filter(({ id }) => offered.includes(id))}
        extraData={ticked}
        renderItem={({ item: { id, turnInNumber } }) => (
          <ToggleRow
            flat
            kind="checkbox"
            title={`Box ${turnInNumber}`}
            value={ticked.includes(id)}
            onChange={(on) => setTicked(on ? [...ticked, id] : ticked.filter((each) => each !== id))}
          />
        )}
      />
      <View className="px-4 pb-4 pt-2">
        <Button label={confirmLabel} disabled={ticked.length === 0} onPress={confirm} />
      </View>
    </Sheet>
  );
}
