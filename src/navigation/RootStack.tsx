import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BoxScreen } from '../screens/corrections/BoxScreen';
import { DirectoryScreen } from '../screens/directory/DirectoryScreen';
import { ScoreEntryScreen } from '../screens/entry/ScoreEntryScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { NewContestScreen } from '../screens/home/NewContestScreen';
import { JudgeScreen } from '../screens/judges/JudgeScreen';
import { ContestKitScreen } from '../screens/reports/ContestKitScreen';
import { WinnersReportScreen } from '../screens/reports/WinnersReportScreen';
import { RulesScreen } from '../screens/rules/RulesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { PaywallScreen } from '../screens/subscription/PaywallScreen';
import { VerifyScreen } from '../screens/verify/VerifyScreen';
import { useTheme } from '../theme/useTheme';
import { HubTabs } from './HubTabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack() {
  const { scheme, colors } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      theme={{ ...base, colors: { ...base.colors, background: colors.ground } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {/* Contests and setup */}
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="NewContest" component={NewContestScreen} />
        <Stack.Screen name="Hub" component={HubTabs} />
        <Stack.Screen name="Judge" component={JudgeScreen} />
        <Stack.Screen name="Rules" component={RulesScreen} />

        {/* Teams and the directory */}
        <Stack.Screen name="Directory" component={DirectoryScreen} />

        {/* Score entry */}
        <Stack.Screen name="ScoreEntry" component={ScoreEntryScreen} />

        {/* Checking and correcting */}
        <Stack.Screen name="Box" component={BoxScreen} />
        <Stack.Screen name="Verify" component={VerifyScreen} />

        {/* Results and reports */}
        <Stack.Screen name="WinnersReport" component={WinnersReportScreen} />
        <Stack.Screen name="ContestKit" component={ContestKitScreen} />

        {/* Settings, subscription and help */}
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
