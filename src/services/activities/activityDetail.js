import { findActivity } from '../../database/activityRepository';
import { listHistograms } from '../../database/histogramRepository';
import { listLaps } from '../../database/lapRepository';
import { findStream } from '../../database/streamRepository';
import { listThresholds } from '../../database/thresholdRepository';
import { getZoneTimes } from '../../database/zoneTimeRepository';
import { maskIgnoredColumns, maskIgnoredSensors } from '../../metrics/activityScore';
import { computeDecoupling } from '../../metrics/decoupling';
import { findThresholdForDate } from '../../metrics/thresholds';

const CHARTED_COLUMNS = ['powerW', 'hr', 'speedMps', 'altM'];

/**
 * Resolves `{ activity, threshold, zoneSec, hasStream, hasSamples, laps }` without reading the stream, or
 * null for a deleted activity. `zoneSec` and `hasSamples` have the keys `power` and `hr`. The values of a
 * switched-off sensor are null in `activity` and `laps`.
 */
export function loadActivityDetail({ database }, activityId) {
  return database.runRead(async (connection) => {
    const activity = await findActivity(connection, activityId);
    if (!activity) return null;
    const [histograms] = await listHistograms(connection, [activityId]);
    const laps = await listLaps(connection, activityId);
    return {
      activity: maskIgnoredSensors(activity),
      threshold: findThresholdForDate(await listThresholds(connection), activity.localDate),
      zoneSec: (await getZoneTimes(connection, [activityId])).get(activityId),
      hasStream: Boolean(histograms),
      hasSamples: { power: Boolean(histograms?.powerHistogram), hr: Boolean(histograms?.hrHistogram) },
      laps: laps.map((lap) => ({
        ...lap,
        avgPowerW: activity.isPowerIgnored ? null : lap.avgPowerW,
        avgHr: activity.isHrIgnored ? null : lap.avgHr,
      })),
    };
  });
}

/**
 * Resolves `{ stream, decouplingPercent }`, or null without a stream. `stream` has the CHARTED_COLUMNS, indexed
 * by moving second; the column of a switched-off sensor is null.
 */
export function loadActivityStream({ database }, activityId) {
  return database.runRead(async (connection) => {
    const storedStream = await findStream(connection, activityId, CHARTED_COLUMNS);
    if (!storedStream) return null;
    const activity = await findActivity(connection, activityId);
    const stream = maskIgnoredColumns(storedStream, activity);
    return { stream, decouplingPercent: computeDecoupling(stream, activity.sport) };
  });
}
