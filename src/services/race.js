// getRacePlan is in racePlan.js, because updateDerivedData depends on it and this module depends on that.
import { setAppState } from '../database/appStateRepository';
import { toLocalDate } from '../utils/dates';
import { runEdit } from './derived/updateDerivedData';
import { getRacePlan } from './racePlan';

export function loadRacePlan({ database, clock }) {
  return database.runRead((connection) => getRacePlan(connection, toLocalDate(clock.getNow())));
}

/** Sets the race to `{ name, date }`, or removes it when `race` is null. */
export function saveRace(context, race) {
  return runEdit(context, (transaction) => setAppState(transaction, 'race', race));
}
