import { listActivities } from '../../database/activityRepository';
import { listDailyLoads } from '../../database/dailyLoadRepository';
import { replaceRecommendation } from '../../database/recommendationRepository';
import { listThresholds } from '../../database/thresholdRepository';
import { listWellnessDays } from '../../database/wellnessRepository';
import { computeStartingLoad } from '../../metrics/dailyLoad';
import {
  CAP_DAY_COUNT,
  computeLoadCap,
  recommendWorkout,
  selectScale,
  selectSport,
  SPORT_DAY_COUNT,
} from '../../metrics/recommendation';
import { findThresholdForDate } from '../../metrics/thresholds';
import { indexItems } from '../../utils/collections';
import { addDaysToDate, listDates } from '../../utils/dates';
import { readRacePlan } from '../race/readRacePlan';

/** Replaces the Recommendation row with that of `today`. DailyLoad and recovery must be up to date. */
export async function updateRecommendation(transaction, today, profile) {
  const capDates = listDates(addDaysToDate(today, -CAP_DAY_COUNT), addDaysToDate(today, -1));
  const loadsByDate = indexItems(await listDailyLoads(transaction, capDates[0], today), 'date');
  // A day before the first activity counts as a day of the starting weekly hours, which default to 0.
  const startingDailyTss = computeStartingLoad(profile.startingWeeklyHours).ctl;
  const activities = await listActivities(transaction, addDaysToDate(today, 1 - SPORT_DAY_COUNT), today);
  const threshold = findThresholdForDate(await listThresholds(transaction), today);
  const [{ band }] = await listWellnessDays(transaction, today, today);
  const sport = selectSport(activities, profile.sports);
  const racePlan = await readRacePlan(transaction, today);
  const plannedDay = racePlan?.days[0];

  const workout = recommendWorkout({
    band,
    tsb: loadsByDate.get(today)?.tsb ?? 0,
    sport,
    scale: selectScale(activities, threshold, sport),
    loadCapTss: computeLoadCap(capDates.map((date) => loadsByDate.get(date)?.tss ?? startingDailyTss)),
    taperTss: plannedDay?.isTaper ? plannedDay.tss : null,
    isRaceEve: racePlan?.daysLeft === 1,
  });
  await replaceRecommendation(transaction, { date: today, ...workout });
}
