import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { LeadNeeded, SubscriptionNeeded, UnsavedInTheWay } from '../base/refusal';
import { reportFailure } from '../stores/device/failures';
import { confirm } from '../stores/prompts';

/** Runs an action, and says whether it went through. An async action's failure is shown when it comes. */
export type Attempt = (action: () => unknown) => boolean;

/** Wraps what a control does, so that a refusal or a failed write is always shown. */
export function useAttempt(): Attempt {
  const navigation = useNavigation();
  return useCallback(
    (action) => {
      const offerUnsaved = async ({ title, reason: message }: UnsavedInTheWay) => {
        if (await confirm({ title, message, confirmLabel: 'Go to them' }))
          navigation.navigate('Keying', undefined, { pop: true });
      };
      const offerLead = async ({ title, reason: message }: LeadNeeded) => {
        if (await confirm({ title, message, confirmLabel: 'See the phones' })) navigation.navigate('Phones');
      };
      const show = (error: unknown) => {
        if (error instanceof SubscriptionNeeded) navigation.navigate('Paywall', { reason: error.message });
        else if (error instanceof UnsavedInTheWay) void offerUnsaved(error);
        else if (error instanceof LeadNeeded) void offerLead(error);
        else void reportFailure(error);
      };
      try {
        const outcome = action();
        if (outcome instanceof Promise) outcome.catch(show);
        return true;
      } catch (error) {
        show(error);
        return false;
      }
    },
    [navigation],
  );
}
