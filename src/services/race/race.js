// readRacePlan has its own module, which avoids an import cycle through updateDerivedData.
import { setAppState } from '../../database/appStateRepository';
import { toLocalDate } from '../../utils/dates';
import { runEdit } from '../derived/updateDerivedData';
import { readRacePlan } from './readRacePlan';

export function loadRacePlan({ database, clock }) {
  return database.runRead((connection) => readRacePlan(connection, toLocalDate(clock.getNow())));
}

/** Sets the race to `{ name, date }`, or removes it when `race` is null. */
export function saveRace(context, race) {
  return runEdit(context, (transaction) => setAppState(transaction, 'race', race));
}
