import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useWindowClass } from '../hooks/useWindowClass';
import type { HubRoutes } from '../routes/routes';
import { CategoriesTab } from '../screens/categories/CategoriesTab';
import { HubFrame } from '../screens/hub/HubFrame';
import { NextStep } from '../screens/hub/NextStep';
import { JudgesTab } from '../screens/judges/JudgesTab';
import { ResultsTab } from '../screens/results/ResultsTab';
import { ScoringTab } from '../screens/scoring/ScoringTab';
import { TeamsTab } from '../screens/teams/TeamsTab';
import { Coverable } from './coveredScreens';
import { HubTabBar } from './HubTabBar';

const Tabs = createBottomTabNavigator<HubRoutes>();

export function HubTabs() {
  const { hasRail, isSideways } = useWindowClass();
  return (
    <Tabs.Navigator
      backBehavior="none"
      layout={({ state, children }) => <HubFrame tab={state.routeNames[state.index] ?? 'Teams'}>{children}</HubFrame>}
      screenLayout={({ route, children }) => (
        <Coverable>
          {/* On its side, a phone needs this row's height for the list. */}
          {!isSideways && <NextStep tab={route.name} />}
          {children}
        </Coverable>
      )}
      tabBar={(props) => <HubTabBar {...props} isRail={hasRail} />}
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name="Teams" component={TeamsTab} />
      <Tabs.Screen name="Judges" component={JudgesTab} />
      <Tabs.Screen name="Categories" component={CategoriesTab} />
      <Tabs.Screen name="Scoring" component={ScoringTab} />
      <Tabs.Screen name="Results" component={ResultsTab} />
    </Tabs.Navigator>
  );
}
