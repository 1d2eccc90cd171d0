// Decides when a workout's series is read: once, unless the workout changes or a series is still missing.
import { addDays, max } from 'date-fns';
import {
  cancelHealthWorkoutReads,
  findHealthWorkout,
  writeHealthWorkout,
} from '../../database/healthWorkoutRepository';
import { toLocalDate } from '../../utils/dates';
import { isValidWorkout } from './buildWorkoutActivity';

const RETRY_DAY_COUNT = 14;
const EXPECTED_SERIES = {
  ride: ['hr', 'distanceM', 'powerW'],
  run: ['hr', 'distanceM'],
  swim: ['hr', 'distanceM'],
  other: ['hr'],
};
// Heart rate below this rate is background sampling, or the first part of a transfer from the watch.
const MIN_HR_COVERAGE = 0.5;

/** Returns whether `workout` is the version that `lastImport` (null before the first) was made from. */
export function isImportCurrent(lastImport, workout) {
  return lastImport?.workoutJson === JSON.stringify(workout);
}

function isImportComplete({ fields, pointCounts, hrSec }) {
  const hasEverySeries = EXPECTED_SERIES[fields.sport].every((field) => pointCounts[field] > 0);
  return hasEverySeries && hrSec >= fields.movingSec * MIN_HR_COVERAGE;
}

/**
 * Queues a page's valid workouts, except those that are imported, unchanged and complete. The series of a
 * workout from the first sync are expected for RETRY_DAY_COUNT days after its end, and those of a later
 * one for as long after its arrival, since a watch can sync weeks late.
 */
export async function queueWorkouts(
  transaction,
  { workouts, deletedRecordIds },
  { now, sinceDate, isFirstSync },
) {
  for (const workout of workouts) {
    if (!isValidWorkout(workout) || toLocalDate(workout.endAt) < sinceDate) continue;
    const lastImport = (await findHealthWorkout(transaction, workout.key))?.lastImport ?? null;
    if (isImportCurrent(lastImport, workout) && isImportComplete(lastImport)) continue;
    // A workout that starts in the future waits for the phone's clock, because the store lists it only once.
    const dueTime = max([now, workout.startAt]);
    await writeHealthWorkout(transaction, {
      key: workout.key,
      workout,
      lastImport,
      queuedAt: dueTime.toISOString(),
      nextReadAt: dueTime.toISOString(),
      retryUntilAt: addDays(isFirstSync ? new Date(workout.endAt) : dueTime, RETRY_DAY_COUNT).toISOString(),
      failureCount: 0,
    });
  }
  await cancelHealthWorkoutReads(transaction, deletedRecordIds);
}

/** Records a read. An incomplete workout is read again after as long as it has waited, so the delay doubles. */
export function recordWorkoutRead(transaction, entry, lastImport, now) {
  const isFinished = isImportComplete(lastImport) || now >= new Date(entry.retryUntilAt);
  const waitedMs = now.getTime() - Date.parse(entry.queuedAt);
  const nextReadAt = isFinished ? null : new Date(now.getTime() + waitedMs).toISOString();
  return writeHealthWorkout(transaction, { ...entry, lastImport, nextReadAt, failureCount: 0 });
}

/** Moves the workout behind the others, so that one that always fails does not block them. */
export function recordWorkoutFailure(transaction, entry) {
  return writeHealthWorkout(transaction, { ...entry, failureCount: entry.failureCount + 1 });
}
