import { memo } from 'react';

import { Segmented } from '../../components/Segmented';
import type { Order } from '../../contest/keying/batch';
import { useAttempt } from '../../hooks/useAttempt';
import { chooseOrder } from '../../stores/keying/choosing';

const ORDERS = [
  { value: 'box', label: 'By box' },
  { value: 'judge', label: 'By judge' },
] as const;

export const OrderSwitch = memo(function OrderSwitch({ order }: { readonly order: Order }) {
  const attempt = useAttempt();
  const change = (chosen: Order) => chosen !== order && attempt(() => chooseOrder(chosen));
  return <Segmented label="Keying order" options={ORDERS} value={order} onChange={change} />;
});
