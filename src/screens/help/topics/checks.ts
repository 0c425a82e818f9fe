import type { Article } from '../types';

export const CHECKS_HELP: Article = {
  title: 'Things to check',
  icon: 'warning',
  passages: [
    {
      heading: 'What is listed',
      text: 'A skipped seat or box, a card that does not count, a very low score or one far from the other judges’, a box or slip that seems keyed twice, cards on a box that is ruled No turn-in, Disqualified or Not entered, and a team’s second visit to a table where there are tables enough to avoid it. The gravest come first. None of them holds up the results, though a missing card does.',
    },
    {
      heading: 'Clearing the list',
      text: 'Hold each against the paper. If the paper agrees, tick Mark as checked. If not, tap the row to open the box and correct it. Verifying a card also clears the warning on its scores.',
    },
  ],
};
