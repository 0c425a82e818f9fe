import type { Article } from '../types';

export const TEAM_LIST_HELP: Article = {
  title: 'Importing a team list',
  icon: 'upload-file',
  passages: [
    {
      heading: 'Import a list',
      text: 'Choose a file, in .xlsx, CSV or plain text, or paste rows. Save any other spreadsheet as one of those first. Headings are optional, columns such as Team, Captain, Phone, Email and Address can come in any order, and one team name on each line is enough.',
    },
    {
      heading: 'The preview',
      text: 'Nothing is saved until you tap Import, and Undo takes it all back. Rows are counted as new, updated, unchanged or skipped, and a tap on a count shows only those. A tick takes a row in or leaves it out.',
    },
    {
      heading: 'Teams that you already have',
      text: 'The list’s details replace older ones, a blank erases nothing, and notes are joined. Tap a row to refuse any change. Where only the name or only a contact agrees, choose Same team or Different. Unanswered, it is a new team.',
    },
    {
      heading: 'If a column is misread',
      text: 'Open Columns, tap the column and say what it holds. Turn off The list has headings if the first row is a team.',
    },
    {
      heading: 'Into a contest',
      text: 'From a contest’s Teams tab, teams join that contest and the directory, with any division, site and side categories on the list. The contest’s teams that are not on the list stay, unless you tap their line in the preview and drop them.',
    },
  ],
};
