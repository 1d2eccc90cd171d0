// Compares best efforts within one sport. A "comparison" is the result of compareRecords.
import { findActivity } from '../database/activityRepository';
import { listEffortHistory } from '../database/bestEffortRepository';
import { getProfile } from '../database/profileRepository';
import { listWeights } from '../database/wellnessRepository';
import { compareRecords, markNewBests, RECENT_DAY_COUNT } from '../metrics/effortRecords';
import { findWeightForDate } from '../metrics/vo2max';
import { addDaysToDate } from '../utils/dates';

// 'other' covers unrelated sports, whose power cannot share a curve.
const POWER_CURVE_SPORTS = ['ride', 'run'];

/** Returns `history`, which is not empty, with the athlete's weight on the date of each entry. */
async function addWeights(connection, history) {
  const profile = await getProfile(connection);
  const weights = await listWeights(connection, history[0].localDate);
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

async function compareActivityPower(connection, activity) {
  const history = splitHistory(await listEffortHistory(connection, activity.sport, 'power'), activity);
  if (!history) return null;
  const { current, earlier, recent } = history;
  const weighedHistory = await addWeights(connection, [...recent, ...current]);
  return {
    watts: markNewBests(compareRecords(current, recent, 'watts'), earlier, 'watts'),
    wattsPerKg: compareRecords(weighedHistory.slice(-1), weighedHistory.slice(0, -1), 'wattsPerKg'),
  };
}

async function compareActivityTimes(connection, activity) {
  const history = splitHistory(await listEffortHistory(connection, 'run', 'time'), activity);
  if (!history) return null;
  const comparison = compareRecords(history.current, history.recent, 'seconds').filter(
    ({ current }) => current,
  );
  return markNewBests(comparison, history.earlier, 'seconds');
}

/**
 * Compares one activity with the previous 90 days of its sport, and marks its new bests in watts and seconds.
 * Resolves `{ powerCurve: { watts, wattsPerKg }, bestTimes }`; each is null when the activity has no such effort.
 */
export function loadActivityEfforts({ database }, activityId) {
  return database.runRead(async (connection) => {
    const activity = await findActivity(connection, activityId);
    const sport = activity?.sport;
    return {
      powerCurve: POWER_CURVE_SPORTS.includes(sport)
        ? await compareActivityPower(connection, activity)
        : null,
      bestTimes: sport === 'run' ? await compareActivityTimes(connection, activity) : null,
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
      const history = await listEffortHistory(connection, sport, 'power');
      if (history.length === 0) continue;
      powerCurves.push({
        sport,
        watts: compareWithAllTime(history, 'watts'),
        wattsPerKg: compareWithAllTime(await addWeights(connection, history), 'wattsPerKg'),
      });
    }
    const bestTimes = compareWithAllTime(await listEffortHistory(connection, 'run', 'time'), 'seconds');
    return { powerCurves, bestTimes };
  });
}
