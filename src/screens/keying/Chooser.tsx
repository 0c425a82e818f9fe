import { useCallback } from 'react';
import { View } from 'react-native';

import { BoxGrid } from '../../components/boxGrid/BoxGrid';
import { useAttempt } from '../../hooks/useAttempt';
import { chooseBox } from '../../stores/keying/choosing';
import type { KeyingState } from '../../stores/keying/state';
import { startTray } from '../../stores/keying/trays';
import { TableChips } from './TableChips';

export function Chooser({ keying: { contest, categoryId, step } }: { readonly keying: KeyingState }) {
  const attempt = useAttempt();
  const pick = useCallback((teamId: string) => attempt(() => chooseBox(teamId)), [attempt]);
  const filling = step.kind === 'fillTray' ? step : undefined;
  // The grid stays laid out behind a batch, so that a Save need not build it again and it keeps its scroll.
  const isHidden = step.kind === 'key' || step.kind === 'chooseTrayTable';
  return (
    <>
      {step.kind === 'chooseTrayTable' && <TableChips contest={contest} categoryId={categoryId} offersTrays />}
      <View
        aria-hidden={isHidden}
        pointerEvents={isHidden ? 'none' : 'auto'}
        className={`absolute inset-0 ${isHidden ? 'invisible' : ''}`}
      >
        <BoxGrid
          contest={contest}
          categoryId={categoryId}
          chosen={step.kind === 'chooseBoxTable' ? step.teamId : undefined}
          tray={filling?.tray.teamIds}
          takesKeys={step.kind === 'chooseBox' || step.kind === 'fillTray'}
          onPick={pick}
          onEnter={filling?.tray.teamIds.length ? () => attempt(() => startTray(filling)) : undefined}
        />
      </View>
    </>
  );
}
