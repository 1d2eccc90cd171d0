// Stores a health workout as an activity, or updates that activity when the store has more to offer.
import { deleteActivityRow, findActivityByKey } from '../../database/activityRepository';
import { changeActivity, findMatchingActivities, storeActivity } from '../activities/storeActivity';
import { markLoadStale } from '../derived/staleDates';
import { buildWorkoutActivity } from './buildWorkoutActivity';
import { isImportCurrent, recordWorkoutRead } from './workoutQueue';

const SERIES_FIELDS = ['hr', 'powerW', 'distanceM'];
// A stored value that differs from the imported one was edited by the athlete.
const EDITABLE_FIELDS = ['sport', 'isIndoor', 'startAt', 'durationSec', 'movingSec', 'distanceM'];

function mapFields(fields, getValue) {
  return Object.fromEntries(fields.map((field) => [field, getValue(field)]));
}

/** Describes what was read, for comparison with a later read. */
function describeImport(workout, series, activity) {
  return {
    workoutJson: JSON.stringify(workout),
    fields: mapFields(EDITABLE_FIELDS, (field) => activity[field]),
    pointCounts: mapFields(SERIES_FIELDS, (field) => series[field].length),
    hrSec: activity.stream?.hr?.filter(Boolean).length ?? 0,
  };
}

/** A read that lost a whole series, as after a revoked permission, never replaces the stored activity. */
function isImprovement({ workout, lastImport }, { pointCounts }) {
  if (SERIES_FIELDS.some((field) => pointCounts[field] === 0 && lastImport.pointCounts[field] > 0))
    return false;
  const hasMorePoints = SERIES_FIELDS.some((field) => pointCounts[field] > lastImport.pointCounts[field]);
  return hasMorePoints || !isImportCurrent(lastImport, workout);
}

/** Replaces `storedActivity` under the same id, and keeps everything that the athlete entered. */
async function replaceActivity(transaction, storedActivity, activity, importedFields) {
  const { id, rpe, notes, avgHr, avgPowerW, isPowerIgnored, isHrIgnored } = storedActivity;
  const editedFields = EDITABLE_FIELDS.filter((field) => storedActivity[field] !== importedFields[field]);
  // A match that is stored beside the activity was confirmed by the athlete, so both remain.
  const distinctIds = (await findMatchingActivities(transaction, storedActivity)).map((match) => match.id);
  await deleteActivityRow(transaction, id);
  await markLoadStale(transaction, storedActivity.localDate);
  const updatedActivity = {
    ...activity,
    ...mapFields(editedFields, (field) => storedActivity[field]),
    id,
    rpe,
    notes,
    avgHr: activity.stream?.hr ? null : avgHr,
    avgPowerW: activity.stream?.powerW ? null : avgPowerW,
  };
  const result = await storeActivity(transaction, updatedActivity, distinctIds);
  if (result.activity.id === id)
    await changeActivity(transaction, result.activity, { isPowerIgnored, isHrIgnored });
}

/** `entry` is a HealthWorkout row. Resolves 'imported', 'updated' or 'unchanged'. */
export async function storeWorkout(transaction, entry, series, now) {
  const activity = buildWorkoutActivity(entry.workout, series);
  const newImport = describeImport(entry.workout, series, activity);
  const storedActivity = await findActivityByKey(transaction, entry.key);

  if (!storedActivity) {
    const { status } = await storeActivity(transaction, activity);
    await recordWorkoutRead(transaction, entry, newImport, now);
    return { saved: 'imported', replaced: 'updated' }[status] ?? 'unchanged';
  }
  if (!isImprovement(entry, newImport)) {
    await recordWorkoutRead(transaction, entry, entry.lastImport, now);
    return 'unchanged';
  }
  await replaceActivity(transaction, storedActivity, activity, entry.lastImport.fields);
  await recordWorkoutRead(transaction, entry, newImport, now);
  return 'updated';
}
