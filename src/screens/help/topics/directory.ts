import type { Article } from '../types';

export const DIRECTORY_HELP: Article = {
  title: 'Team directory',
  icon: 'contacts',
  passages: [
    {
      heading: 'Every team, kept',
      text: 'Teams from every contest are kept in the Team directory. Search by name, captain, phone or address, and tap a team for its details and contest history. New team adds one, and Import a list adds many.',
    },
    {
      heading: 'Which contests an edit reaches',
      text: 'Those that are neither final nor dated before today, so past results keep their names. The form names them. Reopening a final contest lists any newer details, and asks.',
    },
    {
      heading: 'Mailing lists',
      text: 'The Directory menu has Export CSV and Copy e-mail addresses. Filter by contest first to reach only its teams.',
    },
    {
      heading: 'Tidying up',
      text: 'Find duplicates lists possible duplicates, and Keep merges the other record into that one, with both histories. Deleting a team that is in a contest only hides it, and Hidden teams in the filter brings it back. Neither changes a result.',
    },
  ],
};
