import { listDailyLoads } from '../../database/dailyLoadRepository';
import { listWellnessDays, updateRecoveryScores } from '../../database/wellnessRepository';
import { computeDayRecovery, HRV_BASELINE_DAY_COUNT } from '../../metrics/recovery';
import { indexItems } from '../../utils/collections';
import { addDaysToDate } from '../../utils/dates';

/** Recomputes the score and band of each WellnessDay from `fromDate` to `today`, which always has a row. */
export async function updateRecovery(transaction, fromDate, today) {
  const days = await listWellnessDays(transaction, addDaysToDate(fromDate, -HRV_BASELINE_DAY_COUNT), today);
  const firstIndex = days.findIndex(({ date }) => date >= fromDate);
  const loadsByDate = indexItems(await listDailyLoads(transaction, days[firstIndex].date, today), 'date');
  const scoredDays = days.slice(firstIndex).map((day, offset) => {
    const dayIndex = firstIndex + offset;
    const earlierDays = days.slice(Math.max(0, dayIndex - HRV_BASELINE_DAY_COUNT), dayIndex);
    const { score, band } = computeDayRecovery(day, earlierDays, loadsByDate.get(day.date)?.tsb ?? null);
    return { date: day.date, recoveryScore: score, band };
  });
  await updateRecoveryScores(transaction, scoredDays);
}
