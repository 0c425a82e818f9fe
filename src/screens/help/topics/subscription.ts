import { LIMITS } from '../../../contest/limits';
import { GRACE_DAYS } from '../../../entitlement/entitlement';
import type { Article } from '../types';

export const SUBSCRIPTION_HELP: Article = {
  title: 'Subscription',
  icon: 'workspace-premium',
  passages: [
    {
      heading: 'What it adds',
      text: `Free use scores ${LIMITS.freeTeams} teams a contest and shows ads. The yearly subscription lifts the limit and removes the ads. Without it, a larger imported contest is read-only for scoring, and keeps its results and PDFs.`,
    },
    {
      heading: 'Subscribe before you travel',
      text: `Buying needs a signal. While the store cannot be reached, a subscription is trusted for ${GRACE_DAYS} days past its end. A contest that you began scoring on this device while subscribed can always be finished.`,
    },
    {
      heading: 'A new phone, or cancelling',
      text: 'Tap Restore on a new phone with the same store account. Cancel in your App Store or Google Play account, and the subscription runs to the end of its year.',
    },
  ],
};
