import { awaitedFromSlip } from '../../contest/cards/slips';
import type { CardRef, Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { averageLostCards } from '../../stores/cards/lostCards';
import { slipHolding } from '../../stores/keying/trays';
import { TraySheet } from './TraySheet';

interface LostSlipSheetProps {
  readonly contest: Contest;
  readonly place: CardRef;
  readonly onClose: () => void;
}

export function LostSlipSheet({ contest, place, onClose }: LostSlipSheetProps) {
  const attempt = useAttempt();
  return (
    <TraySheet
      contest={contest}
      offered={awaitedFromSlip(contest, place).map(({ teamId }) => teamId)}
      tray={slipHolding(contest, place).teamIds}
      confirmLabel="Fill with averages"
      onConfirm={(tray) => attempt(() => averageLostCards(place, tray))}
      onClose={onClose}
    />
  );
}
