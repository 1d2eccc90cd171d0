import { EARLIEST_DATE, LATEST_DATE } from '../../constants/time';
import { listActivities } from '../../database/activityRepository';
import { getAppState, setAppState } from '../../database/appStateRepository';
import { getProfile } from '../../database/profileRepository';
import { findEarliestDate, toLocalDate } from '../../utils/dates';
import { rescoreActivities } from './rescoreActivities';
import { takeStaleDates } from './staleDates';
import { updateDailyLoad } from './updateDailyLoad';
import { updateLocalDates } from './updateLocalDates';
import { updateRecommendation } from './updateRecommendation';
import { updateRecovery } from './updateRecovery';
import { updateWellnessInputs } from './updateWellnessInputs';

/**
 * Brings wellness, activity scores, DailyLoad, recovery and the recommendation up to `now`. Each stage
 * starts at its stale date (see staleDates.js), or at the date of the previous update.
 */
export async function updateDerivedData(transaction, now) {
  const profile = await getProfile(transaction);
  if (!profile) return;
  const today = toLocalDate(now);
  await updateLocalDates(transaction);
  const staleDates = await takeStaleDates(transaction);
  const openDate = findEarliestDate(
    (await getAppState(transaction, 'derivedUntilDate')) ?? EARLIEST_DATE,
    today,
  );

  const wellness = await updateWellnessInputs(
    transaction,
    findEarliestDate(staleDates.wellness, openDate),
    today,
  );
  const scoresFromDate = findEarliestDate(staleDates.scores, wellness.weightChangeDate);
  if (scoresFromDate) {
    await rescoreActivities(transaction, await listActivities(transaction, scoresFromDate, LATEST_DATE));
  }
  const loadFromDate = findEarliestDate(staleDates.load, staleDates.scores, openDate);
  await updateDailyLoad(transaction, { fromDate: loadFromDate, today, profile });
  await updateRecovery(transaction, findEarliestDate(loadFromDate, wellness.fromDate), today);
  await updateRecommendation(transaction, today, profile);
  await setAppState(transaction, 'derivedUntilDate', today);
}

/** Runs `edit(transaction)` and the update of the derived data in one transaction. Resolves edit's result. */
export function runEdit({ database, clock }, edit) {
  return database.runTransaction(async (transaction) => {
    const result = await edit(transaction);
    await updateDerivedData(transaction, clock.getNow());
    return result;
  });
}

/** Updates the derived data after a batch of writes, a new day or a change of time zone. */
export function refreshDerivedData({ database, clock }) {
  return database.runTransaction((transaction) => updateDerivedData(transaction, clock.getNow()));
}
