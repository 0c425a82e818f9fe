import type { Article } from '../types';

export const SEASON_HELP: Article = {
  title: 'Season standings',
  icon: 'leaderboard',
  passages: [
    {
      heading: 'Pick the contests',
      text: 'Open Season standings from the Team directory’s menu, and tick the season’s contests. Only Final contests count, so one that you reopen is left out until it is Final again.',
    },
    {
      heading: 'Points',
      text: 'Rank teams on Points by place, from a table that you can edit, or on Total score. You can count only each team’s best contests, which are chosen afresh in each category. Teams that share a place in a contest each get its points. A team with no place there gets nothing.',
    },
    {
      heading: 'Standings',
      text: 'Level teams share a place. Tap a team to see each contest’s part. A result in brackets is not counted. Season PDF prints overall and every category.',
    },
    {
      heading: 'If something is listed twice',
      text: 'A team is listed twice where the directory has it twice: merge the two, and their results join. Categories and divisions are matched by name, so Ribs and Pork Ribs are ranked apart. So are a division’s results and those of a contest with no divisions.',
    },
  ],
};
