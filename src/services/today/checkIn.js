import { listCheckIns, writeCheckIn } from '../../database/checkInRepository';
import { toLocalDate } from '../../utils/dates';
import { UserFacingError } from '../../utils/UserFacingError';
import { markWellnessStale } from '../derived/staleDates';
import { runEdit } from '../derived/updateDerivedData';
import { readSyncedInputs } from '../derived/updateWellnessInputs';

const NO_VALUES = { hrvMs: null, sleepMin: null, restingHr: null, weightKg: null };

async function readTypedValues(connection, date) {
  const [checkIn] = await listCheckIns(connection, date, date);
  return checkIn ?? { date, ...NO_VALUES };
}

/** Resolves `{ date, typed, synced }`. Both have `hrvMs`, `sleepMin`, `restingHr` and `weightKg`, or null. */
export function loadCheckIn({ database, clock }, date) {
  const today = toLocalDate(clock.getNow());
  return database.runRead(async (connection) => {
    const syncedByDate = await readSyncedInputs(connection, { fromDate: date, toDate: date, today });
    return {
      date,
      typed: await readTypedValues(connection, date),
      synced: { ...NO_VALUES, ...syncedByDate.get(date) },
    };
  });
}

/** Applies `changes` to the typed values of `date`. A null value returns that input to the synced one. */
export function saveCheckIn(context, { date, changes }) {
  return runEdit(context, async (transaction) => {
    if (date > toLocalDate(context.clock.getNow())) throw new UserFacingError('Date can’t be in the future');
    await writeCheckIn(transaction, { ...(await readTypedValues(transaction, date)), ...changes });
    await markWellnessStale(transaction, date);
  });
}
