import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { MS_PER_MIN } from '../constants/time';
import { refreshDerivedData } from '../services/derived/updateDerivedData';
import { toLocalDate } from '../utils/dates';
import { useCurrentDate } from './useCurrentDate';
import { useAutomaticHealthSync } from './useHealth';
import { useProfile } from './useProfile';
import { useServiceContext, useServiceMutation } from './useServices';

/**
 * Brings the derived data up to date on a return to the foreground, and when the date changes. Syncs the
 * health store on that return too, and as soon as there is a profile: at launch or after onboarding.
 */
export function useForegroundRefresh() {
  const { clock, isDerivedDataStale } = useServiceContext();
  const currentDate = useCurrentDate();
  const refresh = useServiceMutation(refreshDerivedData, {
    errorMessage: 'Couldn’t update today’s figures.',
  });
  const healthSync = useAutomaticHealthSync();
  const hasProfile = Boolean(useProfile().data);

  const startRefresh = useEffectEvent(() => refresh.mutate());
  const startHealthSync = useEffectEvent(() => healthSync.mutate());
  const handleAppStateChange = useEffectEvent((appState) => {
    if (appState !== 'active') return;
    refresh.mutate();
    healthSync.mutate();
  });
  const checkDate = useEffectEvent(() => {
    if (toLocalDate(clock.getNow()) !== currentDate) refresh.mutate();
  });

  // A refresh that failed at launch is repeated here, where a failure can be shown.
  useEffect(() => {
    if (isDerivedDataStale) startRefresh();
  }, [isDerivedDataStale]);
  useEffect(() => {
    if (hasProfile) startHealthSync();
  }, [hasProfile]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => handleAppStateChange(appState));
    const interval = setInterval(() => checkDate(), MS_PER_MIN);
    return () => {
      subscription.remove();
      clearInterval(interval);
    };
  }, []);
}
