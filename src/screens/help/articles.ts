import type { HelpTopic } from '../../routes/routes';
import { AWARDS_HELP } from './topics/awards';
import { CATEGORIES_HELP } from './topics/categories';
import { CHECKS_HELP } from './topics/checks';
import { CONTESTS_HELP } from './topics/contests';
import { CORRECTIONS_HELP } from './topics/corrections';
import { DESK_HELP } from './topics/desk';
import { DIRECTORY_HELP } from './topics/directory';
import { DIVISIONS_HELP } from './topics/divisions';
import { JUDGES_HELP } from './topics/judges';
import { KIT_HELP } from './topics/kit';
import { PHONES_HELP } from './topics/phones';
import { PLAN_HELP } from './topics/plan';
import { PRIZES_HELP } from './topics/prizes';
import { REPORTS_HELP } from './topics/reports';
import { RESULTS_HELP } from './topics/results';
import { RULES_HELP } from './topics/rules';
import { SCORING_HELP } from './topics/scoring';
import { SEASON_HELP } from './topics/season';
import { SETTINGS_HELP } from './topics/settings';
import { SHARING_HELP } from './topics/sharing';
import { SUBSCRIPTION_HELP } from './topics/subscription';
import { TEAM_LIST_HELP } from './topics/teamList';
import { TEAMS_HELP } from './topics/teams';
import { VERIFYING_HELP } from './topics/verifying';
import { VOTES_HELP } from './topics/votes';
import type { Article } from './types';

/** In the order of a contest day. */
export const ARTICLES: Record<HelpTopic, Article> = {
  contests: CONTESTS_HELP,
  teams: TEAMS_HELP,
  teamList: TEAM_LIST_HELP,
  divisions: DIVISIONS_HELP,
  judges: JUDGES_HELP,
  plan: PLAN_HELP,
  categories: CATEGORIES_HELP,
  rules: RULES_HELP,
  kit: KIT_HELP,
  desk: DESK_HELP,
  scoring: SCORING_HELP,
  votes: VOTES_HELP,
  checks: CHECKS_HELP,
  corrections: CORRECTIONS_HELP,
  verifying: VERIFYING_HELP,
  phones: PHONES_HELP,
  results: RESULTS_HELP,
  reports: REPORTS_HELP,
  prizes: PRIZES_HELP,
  awards: AWARDS_HELP,
  directory: DIRECTORY_HELP,
  season: SEASON_HELP,
  sharing: SHARING_HELP,
  settings: SETTINGS_HELP,
  subscription: SUBSCRIPTION_HELP,
};
