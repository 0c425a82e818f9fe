export type HelpTopic =
  | 'contests'
  | 'teams'
  | 'judges'
  | 'categories'
  | 'rules'
  | 'divisions'
  | 'plan'
  | 'kit'
  | 'desk'
  | 'scoring'
  | 'votes'
  | 'corrections'
  | 'checks'
  | 'verifying'
  | 'phones'
  | 'results'
  | 'reports'
  | 'prizes'
  | 'awards'
  | 'directory'
  | 'teamList'
  | 'season'
  | 'sharing'
  | 'settings'
  | 'subscription';

interface BoxParams {
  categoryId: string;
  teamId: string;
}

/** What one leg of an exchange brought. */
export interface Received {
  /** The phone that it came from. */
  readonly phoneId: string;
  readonly summary: string;
  readonly needsAnswer: boolean;
}

export type HubRoutes = {
  Teams: undefined;
  Judges: undefined;
  Categories: undefined;
  Scoring: undefined;
  Results: undefined;
};

/** The hub, and every screen reached from it, shows the open contest. */
export type StackRoutes = {
  // Contests and setup
  Home: undefined;
  NewContest: undefined;
  ContestDetails: undefined;
  RunAgain: undefined;
  RecentlyDeleted: undefined;
  Hub: { screen: keyof HubRoutes } | undefined;
  /** A seated judge, or a new one for this seat or the next free one. */
  Judge: { judgeId: string } | { table: number; seat: number } | undefined;
  PasteJudges: undefined;
  /** Without params it adds one. */
  Category: { categoryId: string } | undefined;
  /** The open contest's rules, or a saved rule set's. */
  Rules: { ruleSetId: string } | undefined;
  Scorecard: { categoryId: string };
  TablePlan: { categoryId: string } | undefined;

  // Teams and the directory
  NewTeam: { name: string } | undefined;
  EditTeam: { teamId: string };
  PickTeams: undefined;
  Divisions: undefined;
  Roster: undefined;
  ImportTeams: { into: 'contest' | 'directory' };
  Directory: undefined;
  DirectoryTeam: { recordId: string };
  /** Edits a team of the directory, or makes one. */
  DirectoryForm: { recordId: string } | undefined;
  Duplicates: undefined;
  /** Without the other team, it asks for one. */
  MergeTeams: { recordId: string; otherId?: string };
  Season: undefined;
  SeasonReport: undefined;

  // Score entry
  /** Without params it continues where scoring stands. With a judge, it opens that card, saved or not. */
  Keying: { categoryId: string; teamId?: string; judgeId?: string } | undefined;
  Votes: { categoryId: string };
  Desk: { categoryId: string } | undefined;

  // Checking and correcting
  Box: BoxParams;
  Move: { scope: 'card' | 'box' | 'slip'; from: BoxParams & { judgeId: string } };
  BoxMap: { categoryId: string };
  Checks: undefined;
  History: undefined;
  Verify: undefined;

  // Several phones
  Phones: undefined;
  /** Without params it adds a helper. */
  Phone: { phoneId: string } | undefined;
  /** With a phone, or with the one whose first leg has just come. Without params it starts by scanning. */
  Exchange: { phoneId: string } | Received | undefined;
  Join: undefined;
  Conflicts: undefined;

  // Results and reports
  /** "Why this place?", in a category or, with null, overall. */
  Placing: { categoryId: string | null; teamId: string };
  WinnersReport: undefined;
  /** Every team's report, or one team's. */
  TeamReports: { teamId: string } | undefined;
  JudgesReport: undefined;
  /** A finished category's places, while others are still being judged. */
  CategoryPlaces: { categoryId: string };
  Prizes: undefined;
  /** One ranking's amounts. A null category is overall, and a null division the whole field. */
  PrizeList: { categoryId: string | null; divisionId: string | null };
  Payouts: undefined;
  /** The order and depth of the awards. */
  Ceremony: undefined;
  Awards: undefined;
  ContestKit: undefined;

  // Settings, subscription and help
  Settings: undefined;
  /** Previews the backup that Import has just read. */
  RestoreBackup: undefined;
  Paywall: { reason: string } | undefined;
  Help: { topic: HelpTopic } | undefined;
};

/** A screen's props, where it takes params. */
export interface RouteProps<Name extends keyof StackRoutes> {
  readonly route: { readonly params?: StackRoutes[Name] } & (undefined extends StackRoutes[Name]
    ? unknown
    : { readonly params: StackRoutes[Name] });
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation learns the routes
    interface RootParamList extends StackRoutes {}
  }
}
