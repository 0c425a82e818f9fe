import type { Article } from '../types';

export const DESK_HELP: Article = {
  title: 'The turn-in desk',
  icon: 'inbox',
  passages: [
    {
      heading: 'Checking a box in',
      text: 'Open Turn-in desk from the contest’s menu, and tap the number on each box as it arrives. The desk records the time and shows the turn-in number. With a table plan it shows the table and the place on the tray too. It shows no names.',
    },
    {
      heading: 'Who is still out',
      text: 'Still out lists the boxes that have not come. Trays says which are ready to carry in, and which numbers the others wait for.',
    },
    {
      heading: 'A wrong tap',
      text: 'Tap Undo, at once or later. Tapping a number that is already in changes nothing, and shows that box again with its Undo. After a rehearsal on an earlier day, the desk offers to clear the old check-ins.',
    },
    {
      heading: 'Early and late boxes',
      text: 'Give a category a turn-in time on the Categories tab. A box outside its window is marked, and you choose Accept or No turn-in. Times come from this device, so compare the desk’s clock with the contest’s.',
    },
    {
      heading: 'Closing',
      text: 'Close the desk offers No turn-in for all the boxes that are still out. The desk never rules by itself. If a box turns up after all, tap its number, then Lift and check in.',
    },
  ],
};
