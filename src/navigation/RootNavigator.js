import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useForegroundRefresh } from '../hooks/useForegroundRefresh';
import { useProfile } from '../hooks/useProfile';
import { AboutScreen } from '../screens/AboutScreen';
import { ActivityDetailScreen } from '../screens/ActivityDetailScreen';
import { ActivityFormScreen } from '../screens/ActivityFormScreen';
import { CheckInScreen } from '../screens/CheckInScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { DeleteDataScreen } from '../screens/DeleteDataScreen';
import { HealthScreen } from '../screens/HealthScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { LapsScreen } from '../screens/LapsScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { RaceScreen } from '../screens/RaceScreen';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { ShareCardScreen } from '../screens/ShareCardScreen';
import { ThresholdFormScreen } from '../screens/ThresholdFormScreen';
import { ThresholdsScreen } from '../screens/ThresholdsScreen';
import { WorkoutScreen } from '../screens/WorkoutScreen';
import { ZonesScreen } from '../screens/ZonesScreen';
import { useTheme } from '../theme/ThemeContext';
import { LaunchListener } from './LaunchListener';
import { TabNavigator } from './TabNavigator';

// From iOS 26, a swipe anywhere goes back by default, which would take over a drag across a chart.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const Stack = createNativeStackNavigator();

function createNavigationTheme({ scheme, colors }) {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary: colors.tint,
      background: colors.surface,
      card: colors.surfaceContainer,
      text: colors.onSurface,
      border: colors.outline,
    },
  };
}

/** Shows onboarding until a profile exists, and the tabs with their pushed screens after that. */
export function RootNavigator({ waitingUrisRef }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const { data: profile, error } = useProfile();
  useForegroundRefresh();

  // A failed refresh keeps the loaded profile, and with it every open screen and form.
  if (error && profile === undefined) throw error;
  if (profile === undefined) return null;
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {profile ? (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Recovery" component={RecoveryScreen} />
            <Stack.Screen name="CheckIn" component={CheckInScreen} />
            <Stack.Screen name="Workout" component={WorkoutScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="ActivityForm" component={ActivityFormScreen} />
            <Stack.Screen name="ShareCard" component={ShareCardScreen} />
            <Stack.Screen name="ActivityDetail" component={ActivityDetailScreen} />
            <Stack.Screen name="Laps" component={LapsScreen} />
            <Stack.Screen name="Race" component={RaceScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="Thresholds" component={ThresholdsScreen} />
            <Stack.Screen name="ThresholdForm" component={ThresholdFormScreen} />
            <Stack.Screen name="Zones" component={ZonesScreen} />
            <Stack.Screen name="Health" component={HealthScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </Stack.Group>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen
          name="Privacy"
          component={PrivacyScreen}
          navigationKey={profile ? 'app' : 'onboarding'}
        />
      </Stack.Navigator>
      <LaunchListener isOnboarded={Boolean(profile)} waitingUrisRef={waitingUrisRef} />
    </NavigationContainer>
  );
}
