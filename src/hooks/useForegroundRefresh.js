import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { MS_PER_MIN } from '../constants/time';
import { refreshDerivedData } from '../services/derived/updateDerivedData';
import { toLocalDate } from '../utils/dates';
import { useCurrentDate } from './useCurrentDate';
import { useServiceContext, useServiceMutation } from './useServices';

/** Brings the derived data up to date on a return to the foreground, and when the date changes. */
export function useForegroundRefresh() {
  const { clock } = useServiceContext();
  const currentDate = useCurrentDate();
  const refresh = useServiceMutation(refreshDerivedData, {
    errorMessage: 'Couldn’t update today’s figures.',
  });

  const handleAppStateChange = useEffectEvent((appState) => {
    if (appState === 'active') refresh.mutate();
  });
  const checkDate = useEffectEvent(() => {
    if (toLocalDate(clock.getNow()) !== currentDate) refresh.mutate();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => handleAppStateChange(appState));
    const interval = setInterval(() => checkDate(), MS_PER_MIN);
    return () => {
      subscription.remove();
      clearInterval(interval);
    };
  }, []);
}
