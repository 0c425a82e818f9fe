import type { Article } from '../types';

export const JUDGES_HELP: Article = {
  title: 'Judges',
  icon: 'gavel',
  passages: [
    {
      heading: 'Seating the judges',
      text: 'Add tables fills every seat in one step. Allow a table for every six teams, or at a small event choose One panel for all. A table has as many seats as the largest scorecard takes. Names are optional: tap a seat to give it one, or use Paste names for a whole list.',
    },
    {
      heading: 'Substitutes and moves',
      text: 'For a substitute, tap the seat and change the name. To move a judge, change the table or seat. Saved cards stay with the seat where they were written.',
    },
    {
      heading: 'A judge leaves',
      text: 'With no substitute, lower Judges per entry in Rules and pick the seat that stops scoring. Its cards are set aside, and the other seats close up, so paper that is already written has the old seat numbers.',
    },
  ],
};
