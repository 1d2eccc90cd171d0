// A write records the earliest date whose derived data it invalidates, in the write's own transaction.
// updateDerivedData consumes these dates, so an interrupted batch is completed at the next launch.
import { getAppState, setAppState } from '../../database/appStateRepository';
import { findEarliestDate } from '../../utils/dates';

const STATE_KEY = 'recomputeFromDates';

async function markStale(transaction, stage, fromDate) {
  const staleDates = (await getAppState(transaction, STATE_KEY)) ?? {};
  await setAppState(transaction, STATE_KEY, {
    ...staleDates,
    [stage]: findEarliestDate(staleDates[stage], fromDate),
  });
}

/** Call after a change to health samples or check-ins. */
export function markWellnessStale(transaction, fromDate) {
  return markStale(transaction, 'wellness', fromDate);
}

/** Call after a change to thresholds or to the profile weight. */
export function markScoresStale(transaction, fromDate) {
  return markStale(transaction, 'scores', fromDate);
}

/** Call after a change to an activity's TSS or date, or to the starting fitness. */
export function markLoadStale(transaction, fromDate) {
  return markStale(transaction, 'load', fromDate);
}

/** Returns and clears the recorded `{ wellness, scores, load }` dates; each is optional. */
export async function takeStaleDates(transaction) {
  const staleDates = await getAppState(transaction, STATE_KEY);
  await setAppState(transaction, STATE_KEY, null);
  return staleDates ?? {};
}
