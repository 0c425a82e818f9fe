import type { Article } from '../types';

export const PRIZES_HELP: Article = {
  title: 'Prize money',
  icon: 'payments',
  passages: [
    {
      heading: 'Setting the amounts',
      text: 'Open Prizes from the contest’s menu, choose overall or a category, and type what each place pays. The switches under the list copy it to the other meats or divisions. The purse is the sum of every list. Changing the currency keeps the figures and converts nothing.',
    },
    {
      heading: 'A shared place',
      text: 'Teams that share a place pool the amounts of the places that they cover and split them equally, rounded down. Two teams that share 3rd, where 3rd pays 100 and 4th nothing, get 50 each. A team with no place gets nothing.',
    },
    {
      heading: 'The payout sheet',
      text: 'Once no score is missing, Payout sheet lists each team that is owed money, with its awards, their sum and a place to sign. It ends with what is paid out and anything in the purse that is not. Export CSV gives the same for a spreadsheet.',
    },
    {
      heading: 'When the setup changes',
      text: 'The first division takes over the prizes, and a later one starts with none. The prizes of a removed category or division go with it. If a category changes between ranking by division and across divisions, its old prizes pay nobody until you move them. Run again keeps the prizes.',
    },
  ],
};
