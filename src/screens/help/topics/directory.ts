import type { Article } from '../types';

export const DIRECTORY_HELP: Article = {
  title: 'Team directory',
  icon: 'contacts',
  passages: [
    {
      heading: 'Every team, kept',
      text: 'Teams from every contest are kept in the Team directory. Search by name, captain, phone, e-mail or address, and tap a team for its details and contest history. New team adds one, and Import a list adds many.',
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
      heading: 'One team, twice',
      text: 'Find duplicates lists possible duplicates, and Not the same dismisses a pair for good. For any other pair, use Merge with… on a team’s page. You pick between details that differ, and notes and histories are joined. Two teams that were both scored in one contest cannot be merged.',
    },
    {
      heading: 'Deleting',
      text: 'Deleting a team that is in a contest only hides it, and changes no result. Hidden teams in the filter brings it back.',
    },
  ],
};
