import './global.css';

import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useLayoutEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from './src/components/DialogHost';
import { RootStack } from './src/navigation/RootStack';
import { CrashBoundary } from './src/screens/recovery/CrashBoundary';
import { WaitingScreen } from './src/screens/recovery/WaitingScreen';
import { noteLaunch } from './src/services/incomingFiles';
import { useTurn } from './src/services/tabs/turn';
import { watchStorage } from './src/stores/device/storageWatch';
import { reportFailure } from './src/stores/device/failures';
import { watchSubscription } from './src/stores/device/subscription';
import { watchOtherTabs } from './src/stores/device/tabs';
import { ThemeProvider } from './src/theme/ThemeProvider';

const FONTS = { Onest_400Regular, Onest_500Medium, Onest_600SemiBold, Onest_700Bold, ...MaterialIcons.font };

void SplashScreen.preventAutoHideAsync();

/** All that reads or writes stored data. In a browser it runs in one tab at a time. */
function Workspace() {
  useEffect(watchStorage, []);
  useEffect(() => watchSubscription(reportFailure), []);
  return (
    <CrashBoundary>
      <RootStack />
    </CrashBoundary>
  );
}

export function App() {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  // The system's font is better than no app on contest day.
  const ready = fontsLoaded || fontError !== null;
  const turn = useTurn();

  // A layout effect, so that it comes before any screen asks for the launch link.
  useLayoutEffect(noteLaunch, []);
  useEffect(watchOtherTabs, []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready || turn === 'starting') return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          {turn === 'writing' ? <Workspace /> : <WaitingScreen />}
          <DialogHost />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
