import { ToggleRow } from '../../components/ToggleRow';
import { SWITCH_LOCKED } from '../../contest/teams/doubleBlind';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { blindSwitchIsLocked, switchDoubleBlind } from '../../stores/teams/turnInNumbers';

/** For a sheet, which `onClose` takes out of the way of the Undo. */
export function DoubleBlindRow({ contest, onClose }: { readonly contest: Contest; readonly onClose: () => void }) {
  const attempt = useAttempt();
  const isLocked = blindSwitchIsLocked(contest);
  return (
    <ToggleRow
      flat
      icon={isLocked ? 'lock-outline' : 'visibility-off'}
      title="Double-blind numbers"
      detail={isLocked ? SWITCH_LOCKED : 'The desk covers each team’s number with a secret one'}
      disabled={isLocked}
      value={contest.doubleBlind ?? false}
      onChange={(on) => {
        onClose();
        attempt(() => switchDoubleBlind(on));
      }}
    />
  );
}
