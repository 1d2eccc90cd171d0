import { WEIGHT_KG } from '../../constants/limits';
import { MS_PER_SEC, SEC_PER_HOUR } from '../../constants/time';
import { deleteHealthSamples, writeHealthSamples } from '../../database/healthSampleRepository';
import { findEarliestDate, getStartOfDate, toLocalDate } from '../../utils/dates';
import { markWellnessStale } from '../derived/staleDates';

const MAX_SLEEP_MS = 24 * SEC_PER_HOUR * MS_PER_SEC;
// Any app can write to the health store. A value outside these bounds is an error, not a measurement.
const VALUE_RANGES = {
  hrvSdnn: { min: 1, max: 500 },
  hrvRmssd: { min: 1, max: 500 },
  restingHr: { min: 20, max: 150 },
  weight: WEIGHT_KG,
};

function isPlausibleSample({ metric, startAt, endAt, value }) {
  if (metric === 'sleep') return endAt > startAt && Date.parse(endAt) - Date.parse(startAt) <= MAX_SLEEP_MS;
  const { min, max } = VALUE_RANGES[metric];
  return value >= min && value <= max;
}

function findEarliestStartDate(samples) {
  return findEarliestDate(...samples.map(({ startAt }) => toLocalDate(startAt)));
}

/**
 * Applies a page's deletions, edits and those new samples that end on or after `sinceDate`, and marks
 * wellness stale from the earliest affected date. Resolves the keys of the samples that were written.
 */
export async function storeSampleChanges(transaction, { samples, deletedRecordIds }, sinceDate) {
  // An edit can move a sample to another date or make it implausible, so its old row is deleted too.
  const removedSamples = await deleteHealthSamples(transaction, [
    ...deletedRecordIds,
    ...samples.map(({ key }) => key),
  ]);
  const removedDate = findEarliestStartDate(removedSamples);
  // The new version of an edited sample can be older than sinceDate.
  const sinceAt = getStartOfDate(findEarliestDate(sinceDate, removedDate)).toISOString();
  const validSamples = samples.filter((sample) => sample.endAt >= sinceAt && isPlausibleSample(sample));
  await writeHealthSamples(transaction, validSamples);

  const staleDate = findEarliestDate(removedDate, findEarliestStartDate(validSamples));
  if (staleDate) await markWellnessStale(transaction, staleDate);
  return validSamples.map(({ key }) => key);
}
