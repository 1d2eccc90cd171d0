import { findStream } from '../../database/streamRepository';
import { listThresholds } from '../../database/thresholdRepository';
import { getZoneTimes } from '../../database/zoneTimeRepository';
import { maskIgnoredColumns, maskIgnoredSensors } from '../../metrics/activityScore';
import { findThresholdForDate, getSportFtp } from '../../metrics/thresholds';
import { computePresentMean } from '../../metrics/trends';
import { findZone, selectZoneSeconds } from '../../metrics/zones';
import { getActivity } from './saveActivity';

const TRACE_POINT_COUNT = 150;
const TRACED_COLUMNS = ['powerW', 'hr', 'speedMps'];

/** Returns the means of TRACE_POINT_COUNT equal parts of `column`, without the parts that have no sample. */
function buildTrace(column) {
  const partSize = Math.ceil(column.length / TRACE_POINT_COUNT);
  const means = [];
  for (let index = 0; index < column.length; index += partSize) {
    const mean = computePresentMean(column.slice(index, index + partSize));
    if (mean !== null) means.push(mean);
  }
  return means;
}

/** Traces the first of TRACED_COLUMNS that `stream` has. */
function findTrace(stream) {
  const column = TRACED_COLUMNS.map((name) => stream[name]).find(Boolean);
  const trace = column ? buildTrace(column) : [];
  return trace.length > 1 ? trace : null;
}

function findAverageZone({ sport, avgPowerW, avgHr }, threshold) {
  const ftpW = getSportFtp(threshold, sport);
  if (avgPowerW && ftpW) return findZone('power', Math.round(avgPowerW), ftpW);
  return avgHr && threshold.thresholdHr ? findZone('hr', avgHr, threshold.thresholdHr) : null;
}

/**
 * Resolves `{ activity, zoneSec, trace, averageZone }`; the last three can be null. `activity` has no
 * notes, and nothing comes from a sensor that is switched off.
 */
export function loadShareCard({ database }, activityId) {
  return database.runRead(async (connection) => {
    const { notes, ...activity } = maskIgnoredSensors(await getActivity(connection, activityId));
    const zoneTimes = await getZoneTimes(connection, [activityId]);
    const stream = await findStream(connection, activityId, TRACED_COLUMNS);
    const threshold = findThresholdForDate(await listThresholds(connection), activity.localDate);
    return {
      activity,
      zoneSec: selectZoneSeconds(zoneTimes.get(activityId), activity.tssSource),
      trace: stream && findTrace(maskIgnoredColumns(stream, activity)),
      averageZone: findAverageZone(activity, threshold),
    };
  });
}
