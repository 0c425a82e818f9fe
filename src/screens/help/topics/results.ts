import type { Article } from '../types';

export const RESULTS_HELP: Article = {
  title: 'Totals and ties',
  icon: 'emoji-events',
  passages: [
    {
      heading: 'One card',
      text: 'Each score is multiplied by its criterion’s weight. Under Kansas City rules, a card of 9, 8, 9 is worth:',
      example: [
        ['Appearance 9 × 0.5600', '5.0400'],
        ['Taste 8 × 2.2972', '18.3776'],
        ['Tenderness 9 × 1.1428', '10.2852'],
        ['Card', '33.7028'],
      ],
    },
    {
      heading: 'One box',
      text: 'The lowest card is dropped, and the rest are added. The overall total adds the categories that count. Its first two places are Grand and Reserve Champion.',
      example: [
        ['9, 9, 9', '36.0000'],
        ['8, 9, 9', '35.4400'],
        ['9, 9, 8', '34.8572'],
        ['9, 8, 9', '33.7028'],
        ['8, 8, 8', '32.0000'],
        ['7, 7, 7 is worth 28.0000', 'dropped'],
        ['Total', '172.0000'],
      ],
    },
    {
      heading: 'A tie',
      text: 'Equal totals go through the tie order until a step parts them. Criterion sums are over the counted cards only, unless the rules say Include the dropped card. Say A and B each have five cards of 9, 9, 9. A’s dropped card is 8, 9, 9 and B’s is 9, 8, 9, so A wins on the dropped score:',
      example: [
        ['Total', '180.0000 to 180.0000'],
        ['Taste', '45 to 45'],
        ['Tenderness', '45 to 45'],
        ['Appearance', '45 to 45'],
        ['Dropped score', '35.4400 to 33.7028'],
      ],
    },
    {
      heading: 'The draw, and shared places',
      text: 'The random draw is like names from a hat, and no restart, correction or import changes it. With tie-break off, level teams share a place and the next place is skipped. Tap any row of the results for Why this place?, which shows its arithmetic and what a ruling cost.',
    },
    {
      heading: 'Divisions and votes',
      text: 'Each division has its own places and champions. Choose one at the top of Results. A vote is ranked by its count, level teams share a place, and it never counts overall.',
    },
    {
      heading: 'Teams without a place',
      text: 'No turn-in and Disqualified score 0 and are listed last. A team that is Not entered is left off that category, and is not counted in “11th of 26”.',
    },
    {
      heading: 'Missing scores',
      text: 'Results wait until every box has its cards and every vote its counts. Tap a gap to key what is missing, or choose Lost card, No turn-in or, in a side category, Not entered.',
    },
    {
      heading: 'Finding a place',
      text: 'Find a team lists its place overall and in every category. While other categories are still being judged, a finished one has Places on the Categories tab. They are provisional until the contest is final.',
    },
    {
      heading: 'Handing out results',
      text: 'Winners PDF and Team PDFs open a preview. Print and Share send the Winners report at once, and Awards mode runs the ceremony. More has the payout sheet, the judges’ report and Export CSV. Finalize takes “Provisional” off the reports and locks the contest until you tap Reopen.',
    },
  ],
};
