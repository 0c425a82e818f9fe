import type { Article } from '../types';

export const AWARDS_HELP: Article = {
  title: 'Awards mode',
  icon: 'campaign',
  passages: [
    {
      heading: 'Calling the awards',
      text: 'Awards mode, on Results, shows one place at a time with its team, score and prize. Tap Next, or anywhere on the call. Each category counts down to first, and overall ends on Reserve and Grand. Previous goes back, and Go to jumps to a category. The screen stays awake.',
    },
    {
      heading: 'Order and depth',
      text: 'Move the categories into the order that you call them, and tap one to set how many places are called. Until you do, it is the top 10, or every paid place if more are paid. The announcer’s copy of the Winners PDF follows the same list, and you can change it on a Final contest.',
    },
    {
      heading: 'Ties, perfect scores and votes',
      text: 'Teams that share a place are called together. A perfect score is pointed out, even if a tie-break left it outside the called places. A count of 0 is called only if it wins a prize.',
    },
    {
      heading: 'On a big screen',
      text: 'On a tablet or a computer, tap Face the crowd. It hides what comes next, and shows no team before its turn. In a browser, the arrow keys, the space bar and a presenter’s remote move through the calls.',
    },
    {
      heading: 'Stopping part-way',
      text: 'It opens where you left it, even after a restart. If a correction has changed who won something that you already called, it goes back to just before that call and says so.',
    },
  ],
};
