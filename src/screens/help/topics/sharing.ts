import type { Article } from '../types';

export const SHARING_HELP: Article = {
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
};
