// An x-axis is `{ values, ticks, isLogarithmic }`: ascending numbers, and `{ value, label }` candidates
// of which the chart shows as many as fit.
import { DAYS_PER_WEEK, MS_PER_SEC, SEC_PER_HOUR, SEC_PER_MIN } from '../../constants/time';
import { getWeekStartDate } from '../../utils/dates';
import { formatDate } from '../../utils/formatDates';
import { formatClockMinutes } from '../../utils/formatNumbers';
import { listRoundTicks } from './ticks';

const MS_PER_DAY = 24 * SEC_PER_HOUR * MS_PER_SEC;
const MAX_WEEKLY_TICK_DAY_COUNT = 80;
const DURATION_STEPS_MIN = [1, 2, 5, 10, 15, 20, 30, 60, 120, 180, 240, 360, 720, 1440];
const MAX_DURATION_INTERVAL_COUNT = 5;

const toDayNumber = (date) => Date.parse(date) / MS_PER_DAY;
const toDate = (dayNumber) => new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);

function listMondayTicks(firstDate, lastDate) {
  const ticks = [];
  const lastDay = toDayNumber(lastDate);
  for (let value = toDayNumber(getWeekStartDate(firstDate)); value <= lastDay; value += DAYS_PER_WEEK) {
    ticks.push({ value, label: formatDate(toDate(value), 'dayMonth') });
  }
  return ticks;
}

function listMonthTicks(dates) {
  const months = new Set(dates.map((date) => date.slice(0, 7)));
  return [...months].map((month) => ({
    value: toDayNumber(`${month}-01`),
    label: formatDate(`${month}-01`, 'month'),
  }));
}

/** Returns the axis of ascending `dates`, with ticks on Mondays or, for a long period, on months. */
export function createDateAxis(dates) {
  const values = dates.map(toDayNumber);
  const isShort = values.at(-1) - values[0] <= MAX_WEEKLY_TICK_DAY_COUNT;
  return { values, ticks: isShort ? listMondayTicks(dates[0], dates.at(-1)) : listMonthTicks(dates) };
}

/** Returns the axis of the ascending seconds `tSec`, with ticks in hours and minutes. */
export function createDurationAxis(tSec) {
  const durationMin = tSec.at(-1) / SEC_PER_MIN;
  const ticks = listRoundTicks(0, durationMin, MAX_DURATION_INTERVAL_COUNT, DURATION_STEPS_MIN);
  return {
    values: tSec,
    ticks: ticks.map((minutes) => ({ value: minutes * SEC_PER_MIN, label: formatClockMinutes(minutes) })),
  };
}

/** Returns the index of the element of the ascending `values` that is nearest to `target`. */
export function findNearestIndex(values, target) {
  let low = 0;
  let high = values.length - 1;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (values[middle] <= target) low = middle;
    else high = middle;
  }
  return target - values[low] <= values[high] - target ? low : high;
}
