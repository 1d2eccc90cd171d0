import { listCheckIns } from '../../database/checkInRepository';
import { listHealthSamples } from '../../database/healthSampleRepository';
import { listWeights, replaceWellnessInputs } from '../../database/wellnessRepository';
import { mergeWellnessInputs, summarizeHealthSamples } from '../../metrics/wellness';
import { indexItems } from '../../utils/collections';
import { addDaysToDate, findEarliestDate, getStartOfDate } from '../../utils/dates';
import { isRecoveryAccessUnavailable } from '../health/syncState';

function findWeightChangeDate(oldWeights, newWeights) {
  for (let index = 0; index < Math.max(oldWeights.length, newWeights.length); index += 1) {
    const [oldWeight, newWeight] = [oldWeights[index], newWeights[index]];
    if (oldWeight?.date !== newWeight?.date || oldWeight.weightKg !== newWeight.weightKg) {
      return findEarliestDate(oldWeight?.date, newWeight?.date);
    }
  }
  return null;
}

function hasInput({ hrvMs, sleepMin, restingHr, weightKg }) {
  return [hrvMs, sleepMin, restingHr, weightKg].some((value) => value !== null);
}

/** Resolves a Map from date to the health store's values. Only `fromDate` to `toDate` are complete. */
export async function readSyncedInputs(connection, { fromDate, toDate, today }) {
  // A sleep period can start on the previous date, or continue into the next one.
  const [fromAt, toAt] = [addDaysToDate(fromDate, -1), addDaysToDate(toDate, 2)].map((date) =>
    getStartOfDate(date).toISOString(),
  );
  const syncedByDate = summarizeHealthSamples(await listHealthSamples(connection, fromAt, toAt));
  if (await isRecoveryAccessUnavailable(connection)) {
    syncedByDate.set(today, { ...syncedByDate.get(today), hrvMs: null, sleepMin: null });
  }
  return syncedByDate;
}

/**
 * Rebuilds the inputs of WellnessDay from `staleDate` to `today`. Returns the first rebuilt date as
 * `fromDate`, and the first date whose weight changed, or null, as `weightChangeDate`.
 */
export async function updateWellnessInputs(transaction, staleDate, today) {
  // A new sample can extend a sleep period that ended on the previous date.
  const fromDate = addDaysToDate(staleDate, -1);
  const syncedByDate = await readSyncedInputs(transaction, { fromDate, toDate: today, today });
  const checkInsByDate = indexItems(await listCheckIns(transaction, fromDate, today), 'date');
  const wellnessDays = [...new Set([...syncedByDate.keys(), ...checkInsByDate.keys(), today])]
    .filter((date) => date >= fromDate && date <= today)
    .map((date) => mergeWellnessInputs(date, syncedByDate.get(date), checkInsByDate.get(date)))
    .filter((day) => day.date === today || hasInput(day));

  const oldWeights = await listWeights(transaction, fromDate);
  await replaceWellnessInputs(transaction, fromDate, wellnessDays);
  return {
    fromDate,
    weightChangeDate: findWeightChangeDate(oldWeights, await listWeights(transaction, fromDate)),
  };
}
