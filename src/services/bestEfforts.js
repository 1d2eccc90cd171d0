// Compares best efforts within one sport. A "comparison" is the result of compareRecords.
import { EARLIEST_DATE } from '../constants/time';
import { findActivity } from '../database/activityRepository';
import { listEffortHistory } from '../database/effortHistoryRepository';
import { getProfile } from '../database/profileRepository';
import { listWeights } from '../database/wellnessRepository';
import { compareRecords, markNewBests, RECENT_DAY_COUNT } from '../metrics/effortRecords';
import { findWeightForDate } from '../metrics/vo2max';
import { addDaysToDate } from '../utils/dates';

// 'other' covers unrelated sports, whose power cannot share a curve.
const POWER_CURVE_SPORTS = ['ride', 'run'];

/** Lists the power efforts of `sport`, each with the athlete's weight on its date. */
async function listPowerHistory(connection, sport) {
  const history = await listEffortHistory(connection, sport, 'power');
  if (history.length === 0) return history;
  const profile = await getProfile(connection);
  const weights = await listWeights(connection, EARLIEST_DATE);
  return history.map((entry) => ({
    ...entry,
    weightKg: findWeightForDate(weights, entry.localDate, profile.weightKg),
  }));
}

/** Returns the entries of `history` for `activity`, before it and in the days before it, or null without efforts. */
function splitHistory(history, activity) {
  const current = history.filter(({ activityId }) => activityId === activity.id);
  if (current.length === 0) return null;
  const earlier = history.filter(({ startAt }) => startAt < activity.startAt);
  const fromDate = addDaysToDate(activity.localDate, -RECENT_DAY_COUNT);
  return { current, earlier, recent: earlier.filter(({ localDate }) => localDate >= fromDate) };
}

function compareWithPast({ current, earlier, recent }, measure) {
  return markNewBests(compareRecords(current, recent, measure), earlier, measure);
}

/**
 * Compares one activity with the previous 90 days of its sport, and marks its new bests in watts and seconds.
 * Resolves `{ powerCurve: { watts, wattsPerKg }, bestTimes }`; each is null when the activity has no such effort.
 */
export function loadActivityEfforts({ database }, activityId) {
  return database.runRead(async (connection) => {
    const activity = await findActivity(connection, activityId);
    if (!POWER_CURVE_SPORTS.includes(activity?.sport)) return { powerCurve: null, bestTimes: null };
    const power = splitHistory(await listPowerHistory(connection, activity.sport), activity);
    const times =
      activity.sport === 'run'
        ? splitHistory(await listEffortHistory(connection, 'run', 'time'), activity)
        : null;
    return {
      powerCurve: power && {
        watts: compareWithPast(power, 'watts'),
        wattsPerKg: compareRecords(power.current, power.recent, 'wattsPerKg'),
      },
      bestTimes: times && compareWithPast(times, 'seconds').filter(({ current }) => current),
    };
  });
}

/**
 * Compares the dates from `fromDate` to `toDate` with all time.
 * Resolves `{ powerCurves: [{ sport, watts, wattsPerKg }], bestTimes }`, without sports that have no efforts.
 */
export function loadRangeEfforts({ database }, fromDate, toDate) {
  function compareWithAllTime(history, measure) {
    const rangeHistory = history.filter(({ localDate }) => localDate >= fromDate && localDate <= toDate);
    return compareRecords(rangeHistory, history, measure);
  }

  return database.runRead(async (connection) => {
    const powerCurves = [];
    for (const sport of POWER_CURVE_SPORTS) {
      const history = await listPowerHistory(connection, sport);
      if (history.length === 0) continue;
      powerCurves.push({
        sport,
        watts: compareWithAllTime(history, 'watts'),
        wattsPerKg: compareWithAllTime(history, 'wattsPerKg'),
      });
    }
    const bestTimes = compareWithAllTime(await listEffortHistory(connection, 'run', 'time'), 'seconds');
    return { powerCurves, bestTimes };
  });
}
