// Turns database rows into the columns that the charts draw. `timeline.dates` starts ROLLING_DAY_COUNT
// days before the range, so that rolling values are complete on its first day.
import { ZONE_NAMES } from '../../constants/labels';
import { ALL_SPORTS } from '../../constants/sports';
import { DAYS_PER_WEEK } from '../../constants/time';
import {
  computeNormalRange,
  computeRampRate,
  computeRollingMaximum,
  computeWeeklyMeans,
  hasAnyValue,
  ROLLING_DAY_COUNT,
} from '../../metrics/trends';
import { VO2MAX_EFFORT_TYPES } from '../../metrics/vo2max';
import { groupItems, indexItems } from '../../utils/collections';
import { addDaysToDate, getWeekStartDate } from '../../utils/dates';
import { sumValues } from '../../utils/numbers';

/** Returns the `field` of the row of each of `dates`, or null for a date without a row. */
function buildColumn(dates, rowsByDate, field) {
  return dates.map((date) => rowsByDate.get(date)?.[field] ?? null);
}

function trimToRange(values) {
  return values.slice(ROLLING_DAY_COUNT);
}

export function buildLoadSeries({ dates }, dailyLoads) {
  const loadsByDate = indexItems(dailyLoads, 'date');
  const buildValues = (metric) => buildColumn(trimToRange(dates), loadsByDate, metric);
  return { ctl: buildValues('ctl'), atl: buildValues('atl'), tsb: buildValues('tsb') };
}

/** Returns `{ sport, values }` for each sport that has a 28-day maximum in the range. */
export function buildVo2maxSeries({ dates }, estimates) {
  return Object.keys(VO2MAX_EFFORT_TYPES)
    .map((sport) => {
      const estimatesByDate = indexItems(
        estimates.filter((estimate) => estimate.sport === sport),
        'date',
      );
      return {
        sport,
        values: trimToRange(computeRollingMaximum(buildColumn(dates, estimatesByDate, 'vo2max'))),
      };
    })
    .filter(({ values }) => hasAnyValue(values));
}

function buildDailySeries(values) {
  return { values: trimToRange(values), weeklyMeans: trimToRange(computeWeeklyMeans(values)) };
}

/** Returns a daily series, with its `kind` and normal range, for each kind of HRV that the range has. */
function buildHrvSeries(dates, wellnessDays) {
  const hrvDays = wellnessDays.filter(({ hrvMs }) => hrvMs !== null);
  return [...groupItems(hrvDays, ({ hrvKind }) => hrvKind)]
    .map(([kind, days]) => {
      const values = buildColumn(dates, indexItems(days, 'date'), 'hrvMs');
      const { lowerValues, upperValues } = computeNormalRange(values);
      const lastIndex = dates.indexOf(days.at(-1).date);
      // The range of a kind ends with its last value, so that it does not overlap that of its successor.
      const trimBound = (bounds) =>
        trimToRange(bounds.map((bound, index) => (index > lastIndex ? null : bound)));
      return {
        kind,
        ...buildDailySeries(values),
        lowerValues: trimBound(lowerValues),
        upperValues: trimBound(upperValues),
      };
    })
    .filter(({ values }) => hasAnyValue(values));
}

/** Returns the daily series of recovery, or null when the range has no HRV, sleep or resting heart rate. */
export function buildRecoverySeries({ dates }, wellnessDays) {
  const daysByDate = indexItems(wellnessDays, 'date');
  const [sleepMin, restingHr, recoveryScore] = ['sleepMin', 'restingHr', 'recoveryScore'].map((field) =>
    buildDailySeries(buildColumn(dates, daysByDate, field)),
  );
  const hrvSeries = buildHrvSeries(dates, wellnessDays);
  const hasInput = [...hrvSeries, sleepMin, restingHr].some(({ values }) => hasAnyValue(values));
  return hasInput ? { hrvSeries, sleepMin, restingHr, recoveryScore } : null;
}

function buildWeeklyColumn(weekStartDates, rows) {
  const rowsByWeek = indexItems(rows, 'weekStartDate');
  return weekStartDates.map((date) => rowsByWeek.get(date)?.total ?? 0);
}

/** Returns `{ sport, values }` for each sport that has an activity in one of the weeks. */
export function buildWeeklyTssSeries({ weekStartDates }, rows) {
  const rowsBySport = groupItems(rows, ({ sport }) => sport);
  return ALL_SPORTS.filter((sport) => rowsBySport.has(sport)).map((sport) => ({
    sport,
    values: buildWeeklyColumn(weekStartDates, rowsBySport.get(sport)),
  }));
}

/** Returns the mean TSS of the finished weeks since the load series began, or null when there is none. */
export function computeAverageWeeklyTss({ dates, weekStartDates }, rows, dailyLoads) {
  if (dailyLoads.length === 0) return null;
  const firstWeekDate = getWeekStartDate(dailyLoads[0].date);
  const lastWeekDate = addDaysToDate(dates.at(-1), 1 - DAYS_PER_WEEK);
  const isCounted = (date) => date >= firstWeekDate && date <= lastWeekDate;
  const weekCount = weekStartDates.filter(isCounted).length;
  const countedRows = rows.filter(({ weekStartDate }) => isCounted(weekStartDate));
  return weekCount === 0 ? null : sumValues(countedRows.map(({ total }) => total)) / weekCount;
}

/** Returns the weekly seconds of zones 1 to 5, or an empty array when no activity has zone times. */
export function buildWeeklyZoneSeries({ weekStartDates }, rows) {
  if (rows.length === 0) return [];
  return ZONE_NAMES.map((_, zoneIndex) =>
    buildWeeklyColumn(
      weekStartDates,
      rows.filter(({ zone }) => zone === zoneIndex + 1),
    ),
  );
}

/** Returns the ramp rate on each Sunday, and on the last date for an unfinished week. */
export function buildRampRates({ dates, weekStartDates }, dailyLoads, startingCtl) {
  const ctlValues = buildColumn(dates, indexItems(dailyLoads, 'date'), 'ctl');
  const firstSundayIndex = dates.indexOf(weekStartDates[0]) + DAYS_PER_WEEK - 1;
  return weekStartDates.map((_, weekIndex) => {
    const dayIndex = Math.min(firstSundayIndex + weekIndex * DAYS_PER_WEEK, dates.length - 1);
    return computeRampRate(ctlValues, dayIndex, startingCtl);
  });
}
