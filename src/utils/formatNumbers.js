// A "measure" is `{ value, unit }`, both strings, so that a figure can style its unit apart.
import { MIN_PER_HOUR, SEC_PER_HOUR, SEC_PER_MIN } from '../constants/time';
import { getUnit, usesPace } from './units';

/** Shown in place of a missing value, which must never look like zero. */
export const MISSING_VALUE = '–';

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

/** Formats with thousands separators and a true minus sign, never as negative zero. */
export function formatNumber(value, fractionDigits = 0) {
  if (value === null || value === undefined) return MISSING_VALUE;
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  const sign = value < 0 && Number(magnitude) !== 0 ? '−' : '';
  return sign + magnitude.replace(/^\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatSignedNumber(value, fractionDigits = 0) {
  const isPositive = value !== null && Number(value.toFixed(fractionDigits)) > 0;
  return (isPositive ? '+' : '') + formatNumber(value, fractionDigits);
}

/** Formats as "48:20" or "1:24:10". */
export function formatDuration(durationSec) {
  const totalSec = Math.round(durationSec);
  const hours = Math.floor(totalSec / SEC_PER_HOUR);
  const minutes = Math.floor(totalSec / SEC_PER_MIN) % MIN_PER_HOUR;
  const seconds = padTwoDigits(totalSec % SEC_PER_MIN);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats as "45 min" or "9 h 05 min". */
export function formatHoursAndMinutes(durationSec) {
  const totalMin = Math.round(durationSec / SEC_PER_MIN);
  const hours = Math.floor(totalMin / MIN_PER_HOUR);
  return hours > 0 ? `${hours} h ${padTwoDigits(totalMin % MIN_PER_HOUR)} min` : `${totalMin} min`;
}

/** Formats as "7:24". */
export function formatClockMinutes(durationMin) {
  const totalMin = Math.round(durationMin);
  return `${Math.floor(totalMin / MIN_PER_HOUR)}:${padTwoDigits(totalMin % MIN_PER_HOUR)}`;
}

/** Formats as "1 activity" or "3 activities". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

function buildMeasure(storedValue, { label, size }, fractionDigits) {
  return {
    value: formatNumber(storedValue === null ? null : storedValue / size, fractionDigits),
    unit: label,
  };
}

export function measureDistance(distanceM, units, sport) {
  return buildMeasure(distanceM, getUnit('distance', units, sport), sport === 'swim' ? 0 : 1);
}

export function measureElevation(elevationM, units) {
  return buildMeasure(elevationM, getUnit('elevation', units), 0);
}

export function measureWeight(weightKg, units) {
  return buildMeasure(weightKg, getUnit('weight', units), 1);
}

/** Returns the pace of a run or swim, or the speed of another sport. */
export function measurePaceOrSpeed(speedMps, units, sport) {
  if (!usesPace(sport)) return buildMeasure(speedMps, getUnit('speed', units), 1);
  const { label, size } = getUnit('pace', units, sport);
  return { value: speedMps ? formatDuration(size / speedMps) : MISSING_VALUE, unit: label };
}

/** Joins a measure with a non-breaking space: "44.8 km". */
export function formatMeasure({ value, unit }) {
  return `${value}\u00A0${unit}`;
}

/** Formats a value of `metric`, which is 'ctl', 'atl' or 'tsb'. Only TSB has a plus sign. */
export function formatLoadValue(metric, value) {
  return metric === 'tsb' ? formatSignedNumber(value, 1) : formatNumber(value, 1);
}

/** Joins the truthy `parts` as "Ride · 60 min · 63 TSS". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
