import { format } from 'date-fns';
import { SPORTS } from '../constants/sports';
import { getStartOfDate } from './dates';

const DATE_PATTERNS = {
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  short: 'EEE d MMM',
  shortWithYear: 'EEE d MMM yyyy',
  long: 'EEEE d MMMM',
  longWithYear: 'EEEE d MMMM yyyy',
  month: 'MMM',
};
const DAY_PARTS = [
  { fromHour: 0, name: 'Night' },
  { fromHour: 4, name: 'Morning' },
  { fromHour: 11, name: 'Lunch' },
  { fromHour: 14, name: 'Afternoon' },
  { fromHour: 17, name: 'Evening' },
  { fromHour: 22, name: 'Night' },
];

/** Formats `date` in one of DATE_PATTERNS. */
export function formatDate(date, patternName) {
  return format(getStartOfDate(date), DATE_PATTERNS[patternName]);
}

/** Formats `date` as 'dayMonth', 'short' or 'long', with the year when it is not the year of `today`. */
export function formatRecentDate(date, today, patternName) {
  if (date.slice(0, 4) === today.slice(0, 4)) return formatDate(date, patternName);
  return formatDate(date, patternName === 'dayMonth' ? 'dayMonthYear' : `${patternName}WithYear`);
}

/** Returns "today", or `date` as "9 Jan", for use inside a sentence. */
export function formatRelativeDate(date, today) {
  return date === today ? 'today' : formatRecentDate(date, today, 'dayMonth');
}

export function formatTime(instant) {
  return format(new Date(instant), 'HH:mm');
}

/** Names an activity by its time of day and sport: "Evening ride", "Indoor ride". */
export function formatActivityTitle({ sport, startAt, isIndoor }) {
  const hour = new Date(startAt).getHours();
  const dayPart = DAY_PARTS.findLast(({ fromHour }) => hour >= fromHour).name;
  const prefix = isIndoor && sport !== 'swim' ? 'Indoor' : dayPart;
  return `${prefix} ${sport === 'other' ? 'workout' : SPORTS[sport].label.toLowerCase()}`;
}
