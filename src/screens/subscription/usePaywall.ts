import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { messageOf } from '../../base/refusal';
import type { Offer } from '../../services/billing/types';
import { fetchOffer, purchaseSubscription, restoreSubscription } from '../../stores/device/subscription';
import { notify } from '../../stores/prompts';

/** Each gives the reason that there is still no subscription, or null once there is one. */
const REQUESTS = {
  async purchase() {
    const outcome = await purchaseSubscription();
    if (outcome.kind === 'purchased') return null;
    if (outcome.kind === 'failed') return `The purchase failed. ${outcome.reason}`;
    return outcome.kind === 'cancelled'
      ? 'The purchase was cancelled. You have not been charged.'
      : 'The payment is pending. The subscription starts by itself once the store approves it.';
  },
  restore: async () => ((await restoreSubscription()) ? null : 'No subscription was found for this store account.'),
};

type Request = keyof typeof REQUESTS;

export function useStoreRequest() {
  const navigation = useNavigation();
  const [running, setRunning] = useState<Request | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  async function run(request: Request): Promise<void> {
    setRunning(request);
    setProblem(null);
    const refusal = await REQUESTS[request]().catch((error: unknown) => `That didn't work. ${messageOf(error)}`);
    setRunning(null);
    setProblem(refusal);
    if (refusal !== null) return;
    if (navigation.isFocused()) navigation.goBack();
    notify({ message: 'Subscribed. Thank you!' });
  }

  return { running, problem, send: (request: Request) => void run(request) };
}

export function useOffer() {
  const [offer, setOffer] = useState<Offer | 'loading' | 'unreachable'>('loading');
  const load = useCallback(() => void fetchOffer().then(setOffer, () => setOffer('unreachable')), []);
  useEffect(load, [load]);
  const retry = () => {
    setOffer('loading');
    load();
  };
  return { offer, retry };
}
