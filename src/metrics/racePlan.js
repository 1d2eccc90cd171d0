// Plans daily TSS up to a race: a build whose CTL rises by at most 5 a week, then a taper at the one
// daily TSS that brings TSB on race day to between +5 and +20.
import { DAYS_PER_WEEK } from '../constants/time';
import { clampValue } from '../utils/numbers';
import { advanceLoad, CTL_DAY_COUNT, getStartOfDayLoad } from './dailyLoad';

export const RACE_TSB = { min: 5, max: 20 };
export const MAX_WEEKLY_CTL_RISE = 5;
const MAX_DAILY_CTL_RISE = MAX_WEEKLY_CTL_RISE / DAYS_PER_WEEK;
export const TAPER_DAY_COUNT = 10;
// A distant race spreads this gain over the build, so that the plan never asks for an unrealistic CTL.
const MAX_CTL_GAIN = { fractionOfCtl: 0.3, atLeast: 20 };
// The taper aims at this fraction of CTL, inside RACE_TSB with a margin.
const TARGET_TSB = { fractionOfCtl: 0.2, min: 7, max: 15 };

function simulateDays(previousLoad, dayCount, getTss) {
  let load = previousLoad;
  return Array.from({ length: dayCount }, () => {
    load = advanceLoad(load, getTss(load));
    return load;
  });
}

function getTssForRise({ ctl }, dailyCtlRise) {
  return ctl + dailyCtlRise * CTL_DAY_COUNT;
}

function planBuild(previousLoad, dayCount) {
  const maxGain = Math.max(previousLoad.ctl * MAX_CTL_GAIN.fractionOfCtl, MAX_CTL_GAIN.atLeast);
  const dailyRise = Math.min(MAX_DAILY_CTL_RISE, maxGain / dayCount);
  return simulateDays(previousLoad, dayCount, (load) => getTssForRise(load, dailyRise));
}

function planTaper(previousLoad, dayCount) {
  if (dayCount === 0) return [];
  const simulateTaper = (tss) => simulateDays(previousLoad, dayCount, () => tss);
  const computeRaceTsb = (tss) => getStartOfDayLoad(simulateTaper(tss).at(-1)).tsb;
  const targetTsb = clampValue(previousLoad.ctl * TARGET_TSB.fractionOfCtl, TARGET_TSB.min, TARGET_TSB.max);
  // TSB on race day is linear in the daily TSS, so two points solve for it.
  const restedTsb = computeRaceTsb(0);
  const dailyTss = (restedTsb - targetTsb) / (restedTsb - computeRaceTsb(1));
  return simulateTaper(clampValue(dailyTss, 0, getTssForRise(previousLoad, MAX_DAILY_CTL_RISE)));
}

function findObstacle({ ctl, tsb }) {
  if (tsb > RACE_TSB.max) return 'tooFresh';
  if (tsb >= RACE_TSB.min) return null;
  // TSB cannot exceed CTL, and approaches it only after weeks of rest.
  return ctl < 2 * RACE_TSB.min ? 'lowFitness' : 'tooTired';
}

/**
 * Plans the `dayCount` days between the end-of-day `previousLoad` and race day. Returns:
 * - `days`: an end-of-day `{ tss, ctl, atl, tsb, isTaper }` for each of them, and one for race day with TSS 0.
 * - `raceDayLoad`: `{ ctl, atl, tsb }` on the morning of the race.
 * - `obstacle`: null, or why TSB misses RACE_TSB: 'tooTired', 'tooFresh' or 'lowFitness'.
 */
export function planRace(previousLoad, dayCount) {
  const taperDayCount = Math.min(dayCount, TAPER_DAY_COUNT);
  const build = planBuild(previousLoad, dayCount - taperDayCount);
  const taper = planTaper(build.at(-1) ?? previousLoad, taperDayCount);
  const raceEveLoad = taper.at(-1) ?? previousLoad;
  const raceDayLoad = getStartOfDayLoad(raceEveLoad);
  return {
    days: [
      ...build.map((day) => ({ ...day, isTaper: false })),
      ...taper.map((day) => ({ ...day, isTaper: true })),
      { ...advanceLoad(raceEveLoad, 0), isTaper: false },
    ],
    raceDayLoad,
    obstacle: findObstacle(raceDayLoad),
  };
}

/**
 * Plans from the start of today, so that today's planned `tss` does not move as the athlete trains.
 * Once `todayTss` exceeds it, today's load is the real one and the later days are planned from that.
 */
export function planRaceFromToday({ previousLoad, todayTss, dayCount }) {
  const plan = planRace(previousLoad, dayCount);
  const [plannedToday] = plan.days;
  if (dayCount === 0 || todayTss <= plannedToday.tss) return plan;
  const todayLoad = advanceLoad(previousLoad, todayTss);
  const laterPlan = planRace(todayLoad, dayCount - 1);
  return {
    ...laterPlan,
    days: [{ ...plannedToday, ...todayLoad, tss: plannedToday.tss }, ...laterPlan.days],
  };
}
