import type { Article } from '../types';

export const VERIFYING_HELP: Article = {
  title: 'Verifying cards',
  icon: 'fact-check',
  passages: [
    {
      heading: 'Key each card again',
      text: 'Verify cards names a card and hides what was saved. Find its paper and key it on the wheel. A match is marked, and the next card comes up. Skip puts off a card whose paper is not at hand. Votes have no cards, so they do not come up.',
    },
    {
      heading: 'A mismatch',
      text: 'Both values are shown. Choose the one on the paper. A correction recomputes the results at once.',
    },
    {
      heading: 'Going faster',
      text: 'Cards come in random order. Pile order follows the order in which they were keyed, so the next paper is on top. You can also verify one category while another is still being judged.',
    },
    {
      heading: 'Short of time',
      text: 'The order Prize places first brings up the boxes in or near a paid place, then those of a called place, a box at a time and with their own count. A correction that changes the places changes those boxes. A category joins once it is finished, and overall once all that count are. Finalize says whether they are all verified.',
    },
  ],
};
