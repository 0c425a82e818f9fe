import type { Article } from '../types';

export const TEAM_LIST_HELP: Article = {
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
};
