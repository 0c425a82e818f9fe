import { LIMITS } from '../../contest/limits';
import { GRACE_DAYS } from '../../entitlement/entitlement';
import type { Articles } from './types';

export const APP_ARTICLES = {
  directory: {
    title: 'Team directory',
    icon: 'contacts',
    passages: [
      {
        heading: 'Every team, kept',
        text: 'Teams from every contest are kept in the Team directory. Search by name, captain, phone or address, and tap a team for its details and contest history. New team adds one, and Import a list adds many.',
      },
      {
        heading: 'Which contests an edit reaches',
        text: 'Those that are neither final nor dated before today, so past results keep their names. The form names them. Reopening a final contest lists any newer details, and asks.',
      },
      {
        heading: 'Mailing lists',
        text: 'The Directory menu has Export CSV and Copy e-mail addresses. Filter by contest first to reach only its teams.',
      },
      {
        heading: 'Tidying up',
        text: 'Find duplicates lists possible duplicates, and Keep merges the other record into that one, with both histories. Deleting a team that is in a contest only hides it, and Hidden teams in the filter brings it back. Neither changes a result.',
      },
    ],
  },
  sharing: {
    title: 'Sharing and importing',
    icon: 'share',
    passages: [
      {
        heading: 'Send a contest',
        text: 'Share contest, in the contest menu, sends one file with every team, judge and saved card. It holds captains’ contact details, so send teams their PDF instead.',
      },
      {
        heading: 'Receive one',
        text: 'Tap Import on the contest list and pick the file. On a phone you can also choose this app from another app’s Share or Open with. The file’s teams join your directory.',
      },
      {
        heading: 'If you already have it',
        text: 'You see how many cards each copy has. Keep both adds the file as a copy. Replace sets yours aside, and Restore replaced copy in the contest menu swaps it back. Cards from two copies are never merged.',
      },
      {
        heading: 'Restore a backup',
        text: 'Import also takes the file that Back up everything in Settings makes. You see what it adds first, and nothing that is already here is replaced unless you tick it.',
      },
    ],
  },
  settings: {
    title: 'Settings',
    icon: 'settings',
    passages: [
      {
        heading: 'The wheel',
        text: 'Wheel direction is the way that the values rise. Haptics gives a tick for each step, and Large digits is easier to read at arm’s length.',
      },
      {
        heading: 'Theme and rules',
        text: 'Light reads best in direct sun, and System follows your device. Default rule set is the one that a new contest starts with, and the button beside it edits that set.',
      },
      {
        heading: 'Back up everything',
        text: 'Makes one file with every contest, the directory, saved rule sets and settings. To move to a new phone, open it there with Import. The subscription, unsaved cards and Recently deleted are not in it.',
      },
      {
        heading: 'In a browser',
        text: 'After one visit the app starts with no signal, and the browser’s menu can install it. Clearing the site’s data erases the contests, so keep a backup. One tab works at a time: in another, tap Use here.',
      },
    ],
  },
  subscription: {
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
  },
} satisfies Articles;
