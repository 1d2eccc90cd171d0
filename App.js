import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ICON_FONT_FILES } from './src/components/Icon';
import { OverlayProvider } from './src/components/overlay/OverlayProvider';
import { createQueryClient } from './src/hooks/createQueryClient';
import { useDataResetCount } from './src/hooks/useDataReset';
import { useFlagQuery } from './src/hooks/useFlag';
import { ServiceContext } from './src/hooks/useServices';
import { useStartup } from './src/hooks/useStartup';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StartupErrorScreen } from './src/screens/StartupErrorScreen';
import { PALETTES } from './src/theme/palettes';
import { ThemeProvider } from './src/theme/ThemeContext';
import { FONT_FILES } from './src/theme/typography';

SplashScreen.preventAutoHideAsync();

/**
 * The app. The entry point supplies a SafeAreaProvider and `adapters`, which is all access to the phone.
 * `children` render above the screens, with access to the services.
 */
export function App({ adapters, children }) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <AppContent adapters={adapters}>{children}</AppContent>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ adapters, children }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT_FILES });
  const startup = useStartup(adapters);
  const dataResetCount = useDataResetCount();
  // Files that wait for a profile. They are held here because a restore remounts the navigator.
  const waitingUrisRef = useRef([]);
  const themePreference = useFlagQuery(adapters, 'themePreference');
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = themePreference.data in PALETTES ? themePreference.data : systemScheme;
  const isReady = (areFontsLoaded || fontError !== null) && startup.isFetched && themePreference.isFetched;

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(PALETTES[scheme].surface);
  }, [scheme]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary>
        <ServiceContext value={startup.data ?? adapters}>
          <OverlayProvider>
            {startup.data ? (
              <RootNavigator key={dataResetCount} waitingUrisRef={waitingUrisRef} />
            ) : (
              <StartupErrorScreen
                error={startup.error}
                isRetrying={startup.isFetching}
                onRetry={() => startup.refetch()}
              />
            )}
            {startup.data && children}
          </OverlayProvider>
        </ServiceContext>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
