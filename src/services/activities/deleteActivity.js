import { deleteActivityRow, findActivity } from '../../database/activityRepository';
import { writeTombstone } from '../../database/healthTombstoneRepository';
import { markLoadStale } from '../derived/staleDates';
import { runEdit } from '../derived/updateDerivedData';

/** Removes the stored `activity` inside `transaction`. A health workout never returns on a sync. */
export async function removeActivity(transaction, activity) {
  if (activity.source === 'health') await writeTombstone(transaction, activity.externalKey);
  await deleteActivityRow(transaction, activity.id);
  await markLoadStale(transaction, activity.localDate);
}

export function deleteActivity(context, activityId) {
  return runEdit(context, async (transaction) => {
    const activity = await findActivity(transaction, activityId);
    if (activity) await removeActivity(transaction, activity);
  });
}
