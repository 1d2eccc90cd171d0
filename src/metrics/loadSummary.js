// The load figures of Today, which are start-of-day values: the closing CTL and ATL of the day before.
import { getStartOfDayLoad, listLoadWarnings } from './dailyLoad';

export const LOAD_HISTORY_DAY_COUNT = 21;

/**
 * `dailyLoads` are the end-of-day rows of the last LOAD_HISTORY_DAY_COUNT days and today; the series can
 * start later or be empty. Returns `{ history, startOfDay, change, afterTraining, warnings }`. `change`
 * is null until there is a day before today, and `afterTraining`, whose `tsb` is tomorrow's, until today
 * has an activity.
 */
export function summarizeLoad({ dailyLoads, startingLoad, hasActivityToday }) {
  const history = [startingLoad, ...dailyLoads.slice(0, -1)]
    .slice(-LOAD_HISTORY_DAY_COUNT)
    .map(getStartOfDayLoad);
  const [startOfDay, startOfYesterday] = [history.at(-1), history.at(-2)];
  const computeChange = (metric) => startOfDay[metric] - startOfYesterday[metric];
  return {
    history,
    startOfDay,
    change: startOfYesterday
      ? { ctl: computeChange('ctl'), atl: computeChange('atl'), tsb: computeChange('tsb') }
      : null,
    afterTraining: hasActivityToday ? getStartOfDayLoad(dailyLoads.at(-1)) : null,
    warnings: listLoadWarnings(startOfDay),
  };
}
