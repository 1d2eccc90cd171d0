// What the athlete enters: a manual activity, or an edit of any activity.
import { findActivity } from '../../database/activityRepository';
import { writeBestEfforts } from '../../database/bestEffortRepository';
import { listHistograms } from '../../database/histogramRepository';
import { getProfile } from '../../database/profileRepository';
import { findStream } from '../../database/streamRepository';
import { listThresholds } from '../../database/thresholdRepository';
import { findBestEfforts } from '../../metrics/bestEfforts';
import { estimateWorkKj } from '../../metrics/streamSummary';
import { sumValues } from '../../utils/numbers';
import { UserFacingError } from '../../utils/UserFacingError';
import { runEdit } from '../derived/updateDerivedData';
import { changeActivity, findMatchingActivities, storeActivity } from './storeActivity';

const MANUAL_ACTIVITY_FIELDS = {
  source: 'manual',
  externalKey: null,
  isIndoor: false,
  maxHr: null,
  recordedFtpW: null,
  laps: [],
  stream: null,
};
const MATCHED_FIELDS = ['sport', 'startAt', 'durationSec'];

/** Resolves the stored activity, or rejects when a sync or an import has removed it. */
export async function getActivity(connection, activityId) {
  const activity = await findActivity(connection, activityId);
  if (!activity) throw new UserFacingError('This activity was deleted or replaced.');
  return activity;
}

/** Resolves `{ activity, powerSampleCount, profile, thresholds }`. `activityId` is null for a new entry. */
export function loadActivityFormData({ database }, activityId) {
  return database.runRead(async (connection) => {
    const [histograms] = await listHistograms(connection, [activityId]);
    return {
      activity: activityId && (await getActivity(connection, activityId)),
      powerSampleCount: histograms?.powerHistogram ? sumValues(histograms.powerHistogram) : null,
      profile: await getProfile(connection),
      thresholds: await listThresholds(connection),
    };
  });
}

async function updateActivity(transaction, activity, changes) {
  // The kinds of best effort depend on the sport.
  const stream = changes.sport && (await findStream(transaction, activity.id));
  if (stream) await writeBestEfforts(transaction, activity.id, findBestEfforts(stream, changes.sport));
  const changesWork = 'avgPowerW' in changes || 'movingSec' in changes;
  return changeActivity(transaction, activity, {
    ...changes,
    ...(changesWork && { workKj: estimateWorkKj({ ...activity, ...changes }) }),
  });
}

/**
 * Applies `changes`, which are Activity columns, or stores them as a manual entry without an `activityId`.
 * Resolves `{ activity }`. When the result would be the same as another activity, and `allowsMatch` is not
 * set, it saves nothing and resolves `{ match }`.
 */
export function saveActivity(context, { activityId, changes, allowsMatch = false }) {
  return runEdit(context, async (transaction) => {
    const original = activityId ? await getActivity(transaction, activityId) : MANUAL_ACTIVITY_FIELDS;
    const draft = { ...original, ...changes };
    if (!allowsMatch && MATCHED_FIELDS.some((field) => field in changes)) {
      const [match] = await findMatchingActivities(transaction, draft);
      if (match) return { match };
    }
    if (activityId) return { activity: await updateActivity(transaction, original, changes) };
    return { activity: (await storeActivity(transaction, draft)).activity };
  });
}
