import { getAppState } from '../../database/appStateRepository';
import { findDailyLoad } from '../../database/dailyLoadRepository';
import { getProfile } from '../../database/profileRepository';
import { computeStartingLoad } from '../../metrics/dailyLoad';
import { planRaceFromToday } from '../../metrics/racePlan';
import { addDaysToDate, listDates } from '../../utils/dates';

/**
 * Returns null when no race is set or it is over, else `{ name, date, daysLeft }` and the result of
 * planRace, whose `days` have a `date` and run from `today` to race day. Without any activity there
 * is no load to plan from: `days` is empty and `obstacle` is 'noHistory'.
 */
export async function readRacePlan(connection, today) {
  const race = await getAppState(connection, 'race');
  if (!race || race.date < today) return null;
  const dates = listDates(today, race.date);
  const daysLeft = dates.length - 1;
  const todayLoad = await findDailyLoad(connection, today);
  if (!todayLoad) return { ...race, daysLeft, days: [], raceDayLoad: null, obstacle: 'noHistory' };

  const previousLoad =
    (await findDailyLoad(connection, addDaysToDate(today, -1))) ??
    computeStartingLoad((await getProfile(connection)).startingWeeklyHours);
  const plan = planRaceFromToday({ previousLoad, todayTss: todayLoad.tss, dayCount: daysLeft });
  return {
    ...race,
    daysLeft,
    ...plan,
    days: plan.days.map((day, dayIndex) => ({ ...day, date: dates[dayIndex] })),
  };
}
