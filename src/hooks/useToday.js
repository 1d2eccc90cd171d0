import { keepPreviousData } from '@tanstack/react-query';
import { loadCheckIn, saveCheckIn } from '../services/today/checkIn';
import { loadToday } from '../services/today/loadToday';
import { setDayOff, shareWorkout } from '../services/today/workout';
import { useServiceMutation, useServiceQuery } from './useServices';

/** The query's data is the result of loadToday. */
export function useToday() {
  return useServiceQuery(['today'], loadToday);
}

export function useSetDayOff() {
  return useServiceMutation(setDayOff);
}

export function useShareWorkout() {
  return useServiceMutation(shareWorkout, { errorMessage: 'Couldn’t send the workout. Please try again.' });
}

/** Keeps the data of the previous `date` while the next one loads, so that the form stays mounted. */
export function useCheckIn(date) {
  return useServiceQuery(['checkIn', date], loadCheckIn, { placeholderData: keepPreviousData });
}

export function useSaveCheckIn() {
  return useServiceMutation(saveCheckIn);
}
