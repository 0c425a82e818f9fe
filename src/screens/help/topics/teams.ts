import type { Article } from '../types';

export const TEAMS_HELP: Article = {
  title: 'Teams',
  icon: 'groups',
  passages: [
    {
      heading: 'Adding teams',
      text: 'Type in Find or add a team to search the directory, or tap New team. Only the name is required. From directory adds many at once. Import a list takes a workbook, a CSV file or pasted rows, and shows a preview before it saves anything.',
    },
    {
      heading: 'Turn-in numbers',
      text: 'Numbers start at 101. Tap a team to change its number, or choose Shuffle turn-in numbers in the Teams menu. Saved cards follow the team, not the number. Once the kit is printed or a card is keyed, a change asks first and a freed number is not given out again, since paper may still carry it.',
    },
    {
      heading: 'Double-blind numbers',
      text: 'Switch them on in the Teams menu. Each team keeps its number as its Team number, and a secret turn-in number is drawn for the desk to cover it with. Judges and scorekeepers see only that one. The two ranges never overlap. The switch locks once the kit is printed or a card is keyed.',
    },
    {
      heading: 'Editing a team',
      text: 'An edit is saved here, in the directory, and in other contests that are neither final nor dated before today. The form names them. Its Site and its Division belong to this contest only. Two teams of one name are told apart by captain, or else as no. 1 and no. 2.',
    },
    {
      heading: 'Removing a team',
      text: 'Tap the team, then Remove from contest. Its cards go with it, and Undo brings both back.',
    },
  ],
};
