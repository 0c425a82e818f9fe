import type { Article } from '../types';

export const KIT_HELP: Article = {
  title: 'Contest kit',
  icon: 'print',
  passages: [
    {
      heading: 'For the tables',
      text: 'With a table plan, Judges’ slips has a slip for each seat and tray, with the box numbers in tray order, and Table captains has a page for each table. Printing either fixes the order of those trays. Without a plan you get one table’s blanks, to print once for each table. Tap All categories to print just one.',
    },
    {
      heading: 'For the teams',
      text: 'Box labels come by team, led by a name for the envelope. They show only the number that the team knows. Tap Plain paper to print on Avery 5163 (Letter) or L7163 (A4) instead. Print those at actual size, and hold a test page against a sheet first.',
    },
    {
      heading: 'For the desk',
      text: 'With a plan or double-blind numbers, the Desk list goes by the number that arrives, and gives its turn-in number, table and place. Cover labels carry the same, in turn-in order, to stick over the team’s own label.',
    },
    {
      heading: 'Private key',
      text: 'It ties teams to their numbers, by number and by name. Keep it from the judges and the teams.',
    },
    {
      heading: 'After a change',
      text: 'When a late team, a no-show or a moved box changes something that you printed, the kit says what to print again, and offers only those pages. Tap Only changes for all of them. A tray that has been judged is not asked for again.',
    },
  ],
};
