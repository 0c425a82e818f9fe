import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackRoutes } from '../routes/routes';
import { AwardsScreen } from '../screens/awards/AwardsScreen';
import { CeremonyScreen } from '../screens/awards/CeremonyScreen';
import { CategoryScreen } from '../screens/categories/CategoryScreen';
import { ConflictsScreen } from '../screens/conflicts/ConflictsScreen';
import { BoxScreen } from '../screens/corrections/BoxScreen';
import { ChecksScreen } from '../screens/corrections/ChecksScreen';
import { HistoryScreen } from '../screens/corrections/HistoryScreen';
import { MoveScreen } from '../screens/corrections/MoveScreen';
import { DeskScreen } from '../screens/desk/DeskScreen';
import { DirectoryFormScreen } from '../screens/directory/DirectoryFormScreen';
import { DirectoryScreen } from '../screens/directory/DirectoryScreen';
import { DirectoryTeamScreen } from '../screens/directory/DirectoryTeamScreen';
import { DuplicatesScreen } from '../screens/directory/DuplicatesScreen';
import { MergeTeamsScreen } from '../screens/directory/MergeTeamsScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { ContestDetailsScreen } from '../screens/home/ContestDetailsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { NewContestScreen } from '../screens/home/NewContestScreen';
import { RecentlyDeletedScreen } from '../screens/home/RecentlyDeletedScreen';
import { RunAgainScreen } from '../screens/home/RunAgainScreen';
import { JudgeScreen } from '../screens/judges/JudgeScreen';
import { PasteJudgesScreen } from '../screens/judges/PasteJudgesScreen';
import { KeyingScreen } from '../screens/keying/KeyingScreen';
import { ExchangeScreen } from '../screens/phones/ExchangeScreen';
import { JoinScreen } from '../screens/phones/JoinScreen';
import { PhoneScreen } from '../screens/phones/PhoneScreen';
import { PhonesScreen } from '../screens/phones/PhonesScreen';
import { TablePlanScreen } from '../screens/plan/TablePlanScreen';
import { PayoutsScreen } from '../screens/prizes/PayoutsScreen';
import { PrizeListScreen } from '../screens/prizes/PrizeListScreen';
import { PrizesScreen } from '../screens/prizes/PrizesScreen';
import { ContestKitScreen } from '../screens/reports/ContestKitScreen';
import { JudgesReportScreen } from '../screens/reports/JudgesReportScreen';
import { TeamReportsScreen } from '../screens/reports/TeamReportsScreen';
import { WinnersReportScreen } from '../screens/reports/WinnersReportScreen';
import { CategoryPlacesScreen } from '../screens/results/CategoryPlacesScreen';
import { PlacingScreen } from '../screens/results/PlacingScreen';
import { RosterScreen } from '../screens/roster/RosterScreen';
import { RulesScreen } from '../screens/rules/RulesScreen';
import { ScorecardScreen } from '../screens/rules/ScorecardScreen';
import { BoxMapScreen } from '../screens/scoring/BoxMapScreen';
import { SeasonReportScreen } from '../screens/season/SeasonReportScreen';
import { SeasonScreen } from '../screens/season/SeasonScreen';
import { RestoreBackupScreen } from '../screens/settings/RestoreBackupScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { PaywallScreen } from '../screens/subscription/PaywallScreen';
import { ImportTeamsScreen } from '../screens/teamList/ImportTeamsScreen';
import { DivisionsScreen } from '../screens/teams/DivisionsScreen';
import { EditTeamScreen } from '../screens/teams/EditTeamScreen';
import { NewTeamScreen } from '../screens/teams/NewTeamScreen';
import { PickTeamsScreen } from '../screens/teams/PickTeamsScreen';
import { VerifyScreen } from '../screens/verify/VerifyScreen';
import { VotesScreen } from '../screens/votes/VotesScreen';
import { useTheme } from '../theme/useTheme';
import { Coverable, KEEP_LAID_OUT } from './coveredScreens';
import { Hub } from './Hub';

const Stack = createNativeStackNavigator<StackRoutes>();

// iOS can take a swipe from anywhere for Back, which a turn of the wheel must never be.
const HAS_WHEEL = { fullScreenGestureEnabled: false };

export function RootStack() {
  const { scheme, colors } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      theme={{ ...base, colors: { ...base.colors, background: colors.ground } }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, ...KEEP_LAID_OUT }}
        screenLayout={({ children }) => <Coverable>{children}</Coverable>}
      >
        {/* Contests and setup */}
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="NewContest" component={NewContestScreen} />
        <Stack.Screen name="ContestDetails" component={ContestDetailsScreen} />
        <Stack.Screen name="RunAgain" component={RunAgainScreen} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
        <Stack.Screen name="Hub" component={Hub} />
        <Stack.Screen name="Judge" component={JudgeScreen} />
        <Stack.Screen name="PasteJudges" component={PasteJudgesScreen} />
        <Stack.Screen name="Category" component={CategoryScreen} />
        <Stack.Screen name="Rules" component={RulesScreen} />
        <Stack.Screen name="Scorecard" component={ScorecardScreen} />
        <Stack.Screen name="TablePlan" component={TablePlanScreen} />

        {/* Teams and the directory */}
        <Stack.Screen name="NewTeam" component={NewTeamScreen} />
        <Stack.Screen name="EditTeam" component={EditTeamScreen} />
        <Stack.Screen name="PickTeams" component={PickTeamsScreen} />
        <Stack.Screen name="Divisions" component={DivisionsScreen} />
        <Stack.Screen name="Roster" component={RosterScreen} />
        <Stack.Screen name="ImportTeams" component={ImportTeamsScreen} />
        <Stack.Screen name="Directory" component={DirectoryScreen} />
        <Stack.Screen name="DirectoryTeam" component={DirectoryTeamScreen} />
        <Stack.Screen name="DirectoryForm" component={DirectoryFormScreen} />
        <Stack.Screen name="Duplicates" component={DuplicatesScreen} />
        <Stack.Screen name="MergeTeams" component={MergeTeamsScreen} />
        <Stack.Screen name="Season" component={SeasonScreen} />
        <Stack.Screen name="SeasonReport" component={SeasonReportScreen} />

        {/* Score entry */}
        <Stack.Screen name="Keying" component={KeyingScreen} options={HAS_WHEEL} />
        <Stack.Screen name="Votes" component={VotesScreen} />
        <Stack.Screen name="Desk" component={DeskScreen} />

        {/* Checking and correcting */}
        <Stack.Screen name="Box" component={BoxScreen} />
        <Stack.Screen name="Move" component={MoveScreen} />
        <Stack.Screen name="BoxMap" component={BoxMapScreen} />
        <Stack.Screen name="Checks" component={ChecksScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Verify" component={VerifyScreen} options={HAS_WHEEL} />

        {/* Several phones */}
        <Stack.Screen name="Phones" component={PhonesScreen} />
        <Stack.Screen name="Phone" component={PhoneScreen} />
        <Stack.Screen name="Exchange" component={ExchangeScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="Conflicts" component={ConflictsScreen} />

        {/* Results and reports */}
        <Stack.Screen name="Placing" component={PlacingScreen} />
        <Stack.Screen name="WinnersReport" component={WinnersReportScreen} />
        <Stack.Screen name="TeamReports" component={TeamReportsScreen} />
        <Stack.Screen name="JudgesReport" component={JudgesReportScreen} />
        <Stack.Screen name="CategoryPlaces" component={CategoryPlacesScreen} />
        <Stack.Screen name="Prizes" component={PrizesScreen} />
        <Stack.Screen name="PrizeList" component={PrizeListScreen} />
        <Stack.Screen name="Payouts" component={PayoutsScreen} />
        <Stack.Screen name="Ceremony" component={CeremonyScreen} />
        <Stack.Screen name="Awards" component={AwardsScreen} />
        <Stack.Screen name="ContestKit" component={ContestKitScreen} />

        {/* Settings, subscription and help */}
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
