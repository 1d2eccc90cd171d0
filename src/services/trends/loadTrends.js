import { DAYS_PER_WEEK } from '../../constants/time';
import { TREND_RANGES } from '../../constants/trendRanges';
import { findLastActivityDate, listVo2maxEstimates } from '../../database/activityRepository';
import { listDailyLoads } from '../../database/dailyLoadRepository';
import { getProfile } from '../../database/profileRepository';
import { sumWeeklyTss, sumWeeklyZoneSeconds } from '../../database/weeklyTotalsRepository';
import { listWellnessDays } from '../../database/wellnessRepository';
import { computeStartingLoad } from '../../metrics/dailyLoad';
import { ROLLING_DAY_COUNT } from '../../metrics/trends';
import { addDaysToDate, getWeekStartDate, listDates, toLocalDate } from '../../utils/dates';
import {
  buildLoadSeries,
  buildRampRates,
  buildRecoverySeries,
  buildVo2maxSeries,
  buildWeeklyTssSeries,
  buildWeeklyZoneSeries,
  computeAverageWeeklyTss,
} from './buildSeries';

function getFromDate(rangeName, toDate) {
  return addDaysToDate(toDate, 1 - TREND_RANGES[rangeName].dayCount);
}

/** Weekly charts start on the Monday on or before `fromDate`, so that their first week is whole. */
function buildTimeline(fromDate, toDate) {
  const dates = listDates(addDaysToDate(fromDate, -ROLLING_DAY_COUNT), toDate);
  const weekStartDates = dates
    .slice(dates.indexOf(getWeekStartDate(fromDate)))
    .filter((_, index) => index % DAYS_PER_WEEK === 0);
  return { dates, weekStartDates };
}

async function readSeries(connection, fromDate, toDate) {
  const timeline = buildTimeline(fromDate, toDate);
  const { dates, weekStartDates } = timeline;
  const profile = await getProfile(connection);
  const dailyLoads = await listDailyLoads(connection, dates[0], toDate);
  const tssRows = await sumWeeklyTss(connection, weekStartDates[0], toDate);
  const zoneRows = await sumWeeklyZoneSeconds(connection, weekStartDates[0], toDate);
  const estimates = await listVo2maxEstimates(connection, dates[0], toDate);
  const wellnessDays = await listWellnessDays(connection, dates[0], toDate);
  return {
    dates: dates.slice(ROLLING_DAY_COUNT),
    load: buildLoadSeries(timeline, dailyLoads),
    vo2max: buildVo2maxSeries(timeline, estimates),
    recovery: buildRecoverySeries(timeline, wellnessDays),
    weekStartDates,
    weeklyTss: buildWeeklyTssSeries(timeline, tssRows),
    averageWeeklyTss: computeAverageWeeklyTss(timeline, tssRows, dailyLoads),
    weeklyZoneSec: buildWeeklyZoneSeries(timeline, zoneRows),
    rampRates: buildRampRates(timeline, dailyLoads, computeStartingLoad(profile?.startingWeeklyHours).ctl),
  };
}

/**
 * Resolves every series of Trends for `rangeName`, a key of TREND_RANGES. The range ends today or, with
 * `followsLastActivity`, on the last activity when that is older than the range.
 */
export function loadTrends({ database, clock }, rangeName, followsLastActivity = false) {
  const today = toLocalDate(clock.getNow());
  return database.runRead(async (connection) => {
    const lastActivityDate = await findLastActivityDate(connection);
    const isLastActivityOlder = lastActivityDate !== null && lastActivityDate < getFromDate(rangeName, today);
    const toDate = followsLastActivity && isLastActivityOlder ? lastActivityDate : today;
    const fromDate = getFromDate(rangeName, toDate);
    return {
      rangeName,
      today,
      fromDate,
      toDate,
      lastActivityDate,
      hasActivities: lastActivityDate !== null && lastActivityDate >= fromDate,
      ...(await readSeries(connection, fromDate, toDate)),
    };
  });
}
