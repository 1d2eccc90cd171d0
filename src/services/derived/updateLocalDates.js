import { EARLIEST_DATE } from '../../constants/time';
import { listActivityStarts, updateActivityDates } from '../../database/activityRepository';
import { getAppState, setAppState } from '../../database/appStateRepository';
import { toLocalDate } from '../../utils/dates';
import { markScoresStale, markWellnessStale } from './staleDates';

const SAMPLE_YEARS = [2005, 2010, 2015, 2020, 2025, 2030];
const SAMPLE_MONTH_INDEXES = [0, 3, 6, 9];

/** Identifies the time zone by its UTC offsets, which come from the same source as toLocalDate. */
function getTimeZoneSignature() {
  return SAMPLE_YEARS.flatMap((year) =>
    SAMPLE_MONTH_INDEXES.map((monthIndex) => new Date(Date.UTC(year, monthIndex, 1)).getTimezoneOffset()),
  ).join();
}

/** After a change of time zone, assigns each activity to its new local date and marks all derived data stale. */
export async function updateLocalDates(transaction) {
  const signature = getTimeZoneSignature();
  if (signature === (await getAppState(transaction, 'timeZoneSignature'))) return;
  const activities = await listActivityStarts(transaction);
  await updateActivityDates(
    transaction,
    activities.map(({ id, startAt }) => ({ id, localDate: toLocalDate(startAt) })),
  );
  await markWellnessStale(transaction, EARLIEST_DATE);
  await markScoresStale(transaction, EARLIEST_DATE);
  await setAppState(transaction, 'timeZoneSignature', signature);
}
