import { findActivity } from '../../database/activityRepository';
import { writeBestEfforts } from '../../database/bestEffortRepository';
import { findStream } from '../../database/streamRepository';
import { findBestEfforts } from '../../metrics/bestEfforts';
import { UserFacingError } from '../../utils/UserFacingError';
import { runEdit } from '../derived/updateDerivedData';
import { changeActivity } from './storeActivity';

/** Resolves the stored activity, or rejects when a sync or an import has removed it. */
export async function getActivity(connection, activityId) {
  const activity = await findActivity(connection, activityId);
  if (!activity) throw new UserFacingError('This activity was deleted or replaced.');
  return activity;
}

/** Applies `changes`, which are Activity columns, and resolves the rescored activity. */
export function editActivity(context, { activityId, changes }) {
  return runEdit(context, async (transaction) => {
    const activity = await getActivity(transaction, activityId);
    // The kinds of best effort depend on the sport.
    const stream = changes.sport && (await findStream(transaction, activityId));
    if (stream) await writeBestEfforts(transaction, activityId, findBestEfforts(stream, changes.sport));
    return changeActivity(transaction, activity, changes);
  });
}
