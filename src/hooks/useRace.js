import { loadRacePlan, saveRace } from '../services/race/race';
import { useServiceMutation, useServiceQuery } from './useServices';

/** The query's data is the result of readRacePlan. */
export function useRacePlan() {
  return useServiceQuery(['racePlan'], loadRacePlan);
}

export function useSaveRace() {
  return useServiceMutation(saveRace);
}
