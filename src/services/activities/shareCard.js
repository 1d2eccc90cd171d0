import { findStream } from '../../database/streamRepository';
import { listThresholds } from '../../database/thresholdRepository';
import { getZoneTimes } from '../../database/zoneTimeRepository';
import { maskIgnoredSensors } from '../../metrics/activityScore';
import { findThresholdForDate, getSportFtp } from '../../metrics/thresholds';
import { findZone, selectZoneSeconds } from '../../metrics/zones';
import { computeMean } from '../../utils/numbers';
import { getActivity } from './saveActivity';

const TRACE_POINT_COUNT = 150;

/** Returns the means of TRACE_POINT_COUNT equal parts of `column`, without the parts that have no sample. */
function buildTrace(column) {
  const partSize = Math.ceil(column.length / TRACE_POINT_COUNT);
  const means = [];
  for (let index = 0; index < column.length; index += partSize) {
    const mean = computeMean(column.slice(index, index + partSize).filter((value) => value !== null));
    if (mean !== null) means.push(mean);
  }
  return means;
}

/** Traces the first usable column of power, heart rate and speed. */
function findTrace(stream, { isPowerIgnored, isHrIgnored }) {
  const column = (!isPowerIgnored && stream.powerW) || (!isHrIgnored && stream.hr) || stream.speedMps;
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
    const stream = await findStream(connection, activityId);
    const threshold = findThresholdForDate(await listThresholds(connection), activity.localDate);
    return {
      activity,
      zoneSec: selectZoneSeconds(zoneTimes.get(activityId), activity.tssSource),
      trace: stream && findTrace(stream, activity),
      averageZone: findAverageZone(activity, threshold),
    };
  });
}
