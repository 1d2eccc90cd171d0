import { DAYS_PER_WEEK } from '../../constants/time';
import {
  findFirstActivityDate,
  findLastActivityDate,
  listActivities,
} from '../../database/activityRepository';
import { listDailyLoads } from '../../database/dailyLoadRepository';
import { getProfile } from '../../database/profileRepository';
import { listWellnessDays } from '../../database/wellnessRepository';
import { computeStartingLoad } from '../../metrics/dailyLoad';
import { LOAD_HISTORY_DAY_COUNT, summarizeLoad } from '../../metrics/loadSummary';
import { computeDayRecovery, HRV_BASELINE_DAY_COUNT } from '../../metrics/recovery';
import { isUnrated } from '../../metrics/tss';
import { addDaysToDate, countDaysBetween } from '../../utils/dates';
import { readRacePlan } from '../race/readRacePlan';
import { readWorkout } from './workout';

const BREAK_DAY_COUNT = 14;

/** Returns the date of the last activity when it is more than BREAK_DAY_COUNT days before `date`, else null. */
async function findBreakStartDate(connection, date) {
  const lastDate = await findLastActivityDate(connection);
  return lastDate !== null && countDaysBetween(lastDate, date) > BREAK_DAY_COUNT ? lastDate : null;
}

async function readLoad(connection, date, hasActivityToday) {
  const { startingWeeklyHours } = await getProfile(connection);
  const firstDate = await findFirstActivityDate(connection);
  const dailyLoads = await listDailyLoads(connection, addDaysToDate(date, -LOAD_HISTORY_DAY_COUNT), date);
  return {
    ...summarizeLoad({
      dailyLoads,
      startingLoad: computeStartingLoad(startingWeeklyHours),
      hasActivityToday,
    }),
    hasActivities: dailyLoads.length > 0,
    historyDayCount: dailyLoads.length > 0 ? countDaysBetween(firstDate, date) : 0,
    breakStartDate: await findBreakStartDate(connection, date),
  };
}

async function readRecovery(connection, date, tsb) {
  const days = await listWellnessDays(connection, addDaysToDate(date, -HRV_BASELINE_DAY_COUNT), date);
  const day = days.at(-1);
  const { hrvMs, sleepMin, restingHr, weightKg } = day;
  return { ...computeDayRecovery(day, days, tsb), hrvMs, sleepMin, restingHr, weightKg, tsb };
}

/**
 * Resolves `{ date, recovery, workout, load, raceName, isTaper, unratedActivities }`, or null without a profile.
 * `date` is that of the derived data, so the parts agree between midnight and the next update.
 * `raceName` is null except on race day.
 */
export function loadToday({ database }) {
  return database.runRead(async (connection) => {
    const workout = await readWorkout(connection);
    if (!workout) return null;
    const { date } = workout;
    const activities = await listActivities(connection, addDaysToDate(date, -DAYS_PER_WEEK), date);
    const hasActivityToday = activities.some(({ localDate }) => localDate === date);
    const load = await readLoad(connection, date, hasActivityToday);
    const recovery = await readRecovery(connection, date, load.hasActivities ? load.startOfDay.tsb : null);
    const race = await readRacePlan(connection, date);
    const raceName = race?.date === date ? race.name : null;
    const isTaper = race?.days[0]?.isTaper ?? false;
    const unratedActivities = activities.filter(isUnrated);
    return { date, recovery, workout, load, raceName, isTaper, unratedActivities };
  });
}
