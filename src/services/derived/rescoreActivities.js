import { updateActivityScores } from '../../database/activityRepository';
import { listBestEffortsOfTypes } from '../../database/bestEffortRepository';
import { listHistograms } from '../../database/histogramRepository';
import { getProfile } from '../../database/profileRepository';
import { listThresholds } from '../../database/thresholdRepository';
import { listWeights } from '../../database/wellnessRepository';
import { writeZoneTimes } from '../../database/zoneTimeRepository';
import { scoreActivity } from '../../metrics/activityScore';
import { findThresholdForDate } from '../../metrics/thresholds';
import { findWeightForDate, VO2MAX_EFFORT_TYPES } from '../../metrics/vo2max';
import { groupItems, indexItems } from '../../utils/collections';

/** Recomputes and stores TSS, IF, VO2max and zone times of `activities`, which are sorted by start. */
export async function rescoreActivities(transaction, activities) {
  if (activities.length === 0) return;
  const activityIds = activities.map(({ id }) => id);
  const profile = await getProfile(transaction);
  const thresholds = await listThresholds(transaction);
  const weights = await listWeights(transaction, activities[0].localDate);
  const histogramsById = indexItems(await listHistograms(transaction, activityIds), 'activityId');
  const efforts = await listBestEffortsOfTypes(transaction, activityIds, Object.values(VO2MAX_EFFORT_TYPES));
  const effortsById = groupItems(efforts, ({ activityId }) => activityId);

  const scores = activities.map((activity) => ({
    id: activity.id,
    ...scoreActivity({
      activity,
      histograms: histogramsById.get(activity.id) ?? null,
      bestEfforts: effortsById.get(activity.id) ?? [],
      threshold: findThresholdForDate(thresholds, activity.localDate),
      weightKg: findWeightForDate(weights, activity.localDate, profile.weightKg),
    }),
  }));
  await updateActivityScores(transaction, scores);
  await writeZoneTimes(transaction, scores);
}
