import { RULEBOOK_NOTICE } from '../../contest/rules/presets';
import { DAYS_KEPT } from '../../stores/contests/recentlyDeleted';
import type { Articles } from './types';

export const SETUP_ARTICLES = {
  contests: {
    title: 'Running a contest',
    icon: 'outdoor-grill',
    passages: [
      {
        heading: 'From setup to awards',
        text: 'Tap New contest and name it. Add the teams, seat the judges, then key the cards from the Scoring tab. Results are ready as the last card is saved. None of it needs a signal.',
      },
      {
        heading: 'Import',
        text: 'Import, on the list of contests, opens a contest file that was shared with you, or a backup. If the contest is already here, choose Replace or Keep both. For a list of teams, use Import a list on the Teams tab or in the Team directory.',
      },
      {
        heading: 'What the status means',
        text: 'Setup lasts until the first card is saved. Scoring follows. Verified means that no score is missing and every card has been checked against its paper. Final locks everything that a report prints, except Show tie method in report, until you tap Reopen on Results.',
      },
      {
        heading: 'Next year',
        text: 'In the menu beside a contest, Run again copies its setup into a new one. Name and date, in the contest’s own menu, corrects either.',
      },
      {
        heading: 'Recently deleted',
        text: `Delete keeps a contest’s teams in the directory, and the contest itself under Recently deleted for ${DAYS_KEPT} days. There, Restore brings it back whole, and Delete for good frees its room.`,
      },
    ],
  },
  teams: {
    title: 'Teams',
    icon: 'groups',
    passages: [
      {
        heading: 'Adding teams',
        text: 'Type in Find or add a team to search the directory, or tap New team. Only the name is required. From directory adds many at once. Import a list takes a CSV file or rows pasted from a spreadsheet, and shows a preview before it saves anything.',
      },
      {
        heading: 'Turn-in numbers',
        text: 'Numbers start at 101. Tap a team to change its number, or choose Shuffle turn-in numbers in the Teams menu. Saved cards follow the team, not the number. Once the kit is printed or a card is keyed, a change asks first and a freed number is not given out again, since paper may still carry it.',
      },
      {
        heading: 'Editing a team',
        text: 'An edit is saved here, in the directory, and in other contests that are neither final nor dated before today. The form names them. Two teams of one name are told apart by captain, or else as no. 1 and no. 2.',
      },
      {
        heading: 'Removing a team',
        text: 'Tap the team, then Remove from contest. Its cards go with it, and Undo brings both back.',
      },
    ],
  },
  teamList: {
    title: 'Importing a team list',
    icon: 'upload-file',
    passages: [
      {
        heading: 'Import a list',
        text: 'Choose a file, in CSV or plain text, or paste rows from a spreadsheet. Save an Excel workbook as CSV first. Columns such as Team, Captain, Phone, Email and Address can come in any order, and one team name on each line is enough.',
      },
      {
        heading: 'The preview',
        text: 'Nothing is saved until you tap Import. Teams counts the rows that are new, matched in the directory and skipped, and says why each was skipped. A match fills that team’s blanks and overwrites nothing.',
      },
      {
        heading: 'If a column is misread',
        text: 'Open Columns, tap the column and say what it holds. Turn off The list has headings if the first row is a team.',
      },
      {
        heading: 'Where the teams go',
        text: 'From a contest’s Teams tab they join that contest and the directory. From the Team directory they join the directory only.',
      },
    ],
  },
  judges: {
    title: 'Judges',
    icon: 'gavel',
    passages: [
      {
        heading: 'Seating the judges',
        text: 'Add tables fills every seat in one step. Allow a table for every six teams. Names are optional: tap a seat to give it one, or use Paste names for a whole list.',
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
  },
  categories: {
    title: 'Categories',
    icon: 'category',
    passages: [
      {
        heading: 'Set them before scoring',
        text: 'A contest starts with its rule set’s categories. You can add, rename, reorder and remove them until the first card is saved.',
      },
      {
        heading: 'Side categories',
        text: 'Turn off Counts overall for a category such as dessert, so that it has its own winners and plays no part in Grand Champion. Tick the teams that enter it. The others need no cards.',
      },
    ],
  },
  rules: {
    title: 'Rules',
    icon: 'tune',
    passages: [
      {
        heading: 'The presets',
        text: `Kansas City scores appearance, taste and tenderness with 1, 2 and 5 to 9. Six judges score each box, and the lowest card is dropped. Pacific Northwest scores 1 to 10, and starts with Kansas City’s weights and tie order. ${RULEBOOK_NOTICE}`,
      },
      {
        heading: 'Your own rules',
        text: 'Opened from a contest, Rules changes that contest only. Save as rule set keeps a copy for new contests.',
      },
      {
        heading: 'Rules from Settings',
        text: 'Opened from Settings, Rules edits a saved rule set. Contests that already use it keep their own copy and do not change. A preset cannot be edited, so change what you need and tap Save as rule set.',
      },
      {
        heading: 'After the first card',
        text: 'A change asks first, says how many places it moves, and recomputes every result. A card that no longer fits is kept but does not count. Show tie method in report changes no result, so it is never locked.',
      },
      {
        heading: 'Cards already keyed',
        text: 'If the criteria change, you see which saved scores each one takes, matched by name, and can correct the match. With fewer judges, you pick the seat that stops scoring. No card is erased, so changing back makes it count again.',
      },
    ],
  },
} satisfies Articles;
