import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useChosenColorScheme } from './hooks/useAppearance';
import { ServicesContext } from './hooks/useServices';
import { useSession, useSessionLifecycle } from './hooks/useSession';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './screens/app/RecoveryScreen';
import { FONT_FILES } from './theme/fontFiles';
import { THEMES } from './theme/themes';

SplashScreen.preventAutoHideAsync();

/** The whole app. An entry initialises Firebase and hands in the device services. */
export function App({ services }) {
  useSessionLifecycle(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const colorScheme = useChosenColorScheme();
  const { status } = useSession();
  const theme = THEMES[colorScheme];
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'starting';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <PaperProvider theme={theme.paper}>
              <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
              <ErrorBoundary
                FallbackComponent={RecoveryScreen}
                onError={(error) => services.reportError(error, { source: 'render' })}
              >
                <RootNavigator theme={theme.navigation} />
              </ErrorBoundary>
            </PaperProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
