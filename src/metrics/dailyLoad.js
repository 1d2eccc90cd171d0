// Fitness (CTL) and fatigue (ATL) are exponential averages of daily TSS. Form (TSB) is their
// difference at the start of the day.
import { DAYS_PER_WEEK } from '../constants/time';

export const CTL_DAY_COUNT = 42;
const ATL_DAY_COUNT = 7;
export const HIGH_FATIGUE_TSB = -30;
const MAX_LOAD_RATIO = 1.5;
// One hour of mixed endurance training, at an IF of 0.7.
const TYPICAL_TSS_PER_HOUR = 49;

/** Returns `{ ctl, atl }` before the first activity: 0, or the daily TSS of `weeklyHours` of training. */
export function computeStartingLoad(weeklyHours) {
  const dailyTss = ((weeklyHours ?? 0) * TYPICAL_TSS_PER_HOUR) / DAYS_PER_WEEK;
  return { ctl: dailyTss, atl: dailyTss };
}

/** Returns the end-of-day `{ tss, ctl, atl, tsb }` of the day that follows `previousLoad`. */
export function advanceLoad(previousLoad, tss) {
  return {
    tss,
    ctl: previousLoad.ctl + (tss - previousLoad.ctl) / CTL_DAY_COUNT,
    atl: previousLoad.atl + (tss - previousLoad.atl) / ATL_DAY_COUNT,
    tsb: previousLoad.ctl - previousLoad.atl,
  };
}

/** Returns one end-of-day row for each of the consecutive `dates`. A date without TSS counts as 0. */
export function computeDailyLoads({ previousLoad, dates, tssByDate }) {
  let load = previousLoad;
  return dates.map((date) => {
    load = { date, ...advanceLoad(load, tssByDate.get(date) ?? 0) };
    return load;
  });
}

/** Returns the start-of-day `{ ctl, atl, tsb }` of the day that follows `previousLoad`. */
export function getStartOfDayLoad({ ctl, atl }) {
  return { ctl, atl, tsb: ctl - atl };
}

/** Returns the warnings, 'highFatigue' and 'overtraining', that apply to a start-of-day load. */
export function listLoadWarnings({ ctl, atl, tsb }) {
  const warnings = [];
  if (tsb < HIGH_FATIGUE_TSB) warnings.push('highFatigue');
  if (ctl > 0 && atl / ctl > MAX_LOAD_RATIO) warnings.push('overtraining');
  return warnings;
}
