import { EARLIEST_DATE } from '../../constants/time';
import { findFirstActivityDate, sumTssByDate } from '../../database/activityRepository';
import { findDailyLoad, replaceDailyLoads } from '../../database/dailyLoadRepository';
import { computeDailyLoads, computeStartingLoad } from '../../metrics/dailyLoad';
import { addDaysToDate, listDates } from '../../utils/dates';

/** Rebuilds DailyLoad from `fromDate` to `today`. The series starts on the date of the first activity. */
export async function updateDailyLoad(transaction, { fromDate, today, profile }) {
  const firstDate = await findFirstActivityDate(transaction);
  const isWholeSeries = firstDate === null || fromDate <= firstDate;
  const startDate = isWholeSeries ? firstDate : fromDate;
  const previousLoad = isWholeSeries
    ? computeStartingLoad(profile.startingWeeklyHours)
    : await findDailyLoad(transaction, addDaysToDate(fromDate, -1));
  const tssRows = await sumTssByDate(transaction, fromDate);
  const dailyLoads = computeDailyLoads({
    previousLoad,
    dates: startDate === null ? [] : listDates(startDate, today),
    tssByDate: new Map(tssRows.map(({ date, tss }) => [date, tss])),
  });
  await replaceDailyLoads(transaction, isWholeSeries ? EARLIEST_DATE : fromDate, dailyLoads);
}
