import { useContest } from '../../hooks/useContest';
import { moneyStyleOf } from '../../stores/prizes/prizes';
import { formatMoney } from '../../text/money';

/** Writes amounts in the open contest's currency, as the device's locale does. */
export function useMoney(): (cents: number) => string {
  const style = moneyStyleOf(useContest());
  return (cents) => formatMoney(cents, style);
}
