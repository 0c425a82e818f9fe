import type { Article } from '../types';

export const CATEGORIES_HELP: Article = {
  title: 'Categories',
  icon: 'category',
  passages: [
    {
      heading: 'Set them before scoring',
      text: 'A contest starts with its rule set’s categories. You can add, rename, reorder and remove them until the first card is saved.',
    },
    {
      heading: 'Side categories',
      text: 'Turn off Counts overall for a category such as dessert, so that it has its own winners and plays no part in Grand Champion. With divisions, Rank across divisions gives it one set of places for the whole field.',
    },
    {
      heading: 'Who enters',
      text: 'Tick the teams that enter. The others are Not entered, need no cards and are left off its lists. A team that you add later enters a side category if at least half the teams do. Turning on Counts overall ticks every team.',
    },
    {
      heading: 'Its own scorecard',
      text: 'Scorecard gives a category its own criteria, weights, scale, judges and tie order. It keeps its scale when the contest’s changes. With fewer judges than a table seats, any of them may score a box. To go back, start from The contest’s rules.',
    },
    {
      heading: 'A vote or a count',
      text: 'Choose Votes for a crowd’s favorite or for money raised. It takes one number a team, and never counts overall. Changing between Judged and Votes clears its counts, trays and arrivals, and you can undo that.',
    },
    {
      heading: 'When boxes are due',
      text: 'Turn-in time takes a time and the minutes allowed before and after. The desk marks a box outside that window. You can move the time during scoring.',
    },
  ],
};
