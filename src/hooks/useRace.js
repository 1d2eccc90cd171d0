import { loadRacePlan, saveRace } from '../services/race';
import { useServiceMutation, useServiceQuery } from './useServices';

/** The query's data is the result of getRacePlan. */
export function useRacePlan() {
  return useServiceQuery(['racePlan'], loadRacePlan);
}

export function useSaveRace() {
  return useServiceMutation(saveRace);
}
