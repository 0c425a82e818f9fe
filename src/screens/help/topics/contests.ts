import { DAYS_KEPT } from '../../../stores/contests/recentlyDeleted';
import type { Article } from '../types';

export const CONTESTS_HELP: Article = {
  title: 'Running a contest',
  icon: 'outdoor-grill',
  passages: [
    {
      heading: 'From setup to awards',
      text: 'Tap New contest and name it. Add the teams, seat the judges, then key the cards from the Scoring tab. Results are ready as the last card is saved. None of it needs a signal.',
    },
    {
      heading: 'Import',
      text: 'Import, on the list of contests, opens a contest file that was shared with you, or a backup. If the contest is already here, choose Replace or Keep both. For a list of teams, use Import a list on the Teams tab or in the Team directory.',
    },
    {
      heading: 'What the status means',
      text: 'Setup lasts until the first card is saved. Scoring follows. Verified means that no score is missing and every card has been checked against its paper. Final locks everything that a report prints, except Show tie method in report, until you tap Reopen on Results.',
    },
    {
      heading: 'Next year',
      text: 'In the menu beside a contest, Run again copies its setup into a new one. Name and date, in the contest’s own menu, corrects either.',
    },
    {
      heading: 'Recently deleted',
      text: `Delete keeps a contest’s teams in the directory, and the contest itself under Recently deleted for ${DAYS_KEPT} days. There, Restore brings it back whole, and Delete for good frees its room.`,
    },
  ],
};
