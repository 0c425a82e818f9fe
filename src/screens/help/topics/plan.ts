import type { Article } from '../types';

export const PLAN_HELP: Article = {
  title: 'The table plan',
  icon: 'table-restaurant',
  passages: [
    {
      heading: 'Making a plan',
      text: 'Plan the tables, on the Judges tab, gives every box a table and a place on its tray. A team meets no table twice in the categories that count, or as seldom as your tables allow. The kit then prints box numbers on the slips, and score entry knows each tray. A contest works without a plan too.',
    },
    {
      heading: 'Moving a box',
      text: 'Tap a box to serve it earlier or later, move it to another tray, or swap it with another box. A warning sign marks a team that would meet a table again.',
    },
    {
      heading: 'Late teams and no-shows',
      text: 'The plan follows your changes by itself. A late team goes last on a tray, and a No turn-in is struck through. Once a tray is printed, has a box checked in or has a card, only you can reorder it, and a box that leaves it leaves its row empty.',
    },
    {
      heading: 'A table closes or opens',
      text: 'Close a table, in the plan’s menu, asks for the first category that it will not taste, and sends its boxes from then on to the other tables. A table that you add or reopen takes its share from trays that are not printed. Plan again starts afresh wherever no box is checked in or scored.',
    },
    {
      heading: 'A box went to the wrong table',
      text: 'Key what really happened. Cards always override the plan, which then says where the box was judged. If a tray has changed since its slips were printed, score entry says so before you key it.',
    },
  ],
};
