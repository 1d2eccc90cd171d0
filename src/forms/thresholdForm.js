// The form edits a "draft": a stored threshold, or a copy without an id when one is added.
import * as z from 'zod';
import { FTP_W } from '../constants/limits';
import { EARLIEST_DATE } from '../constants/time';
import { findThresholdForDate } from '../metrics/thresholds';
import { getStartOfDate, toLocalDate } from '../utils/dates';
import { formatDuration } from '../utils/formatNumbers';
import { getUnit } from '../utils/units';
import { ftpField, thresholdHrField } from './athleteFields';
import { createDurationField, formatDurationInput } from './durationField';
import { selectEditedValues } from './editedValues';
import { createNumberField, formatNumberInput } from './fields';

const PACE_PARTS = ['minutes', 'seconds'];
// In the stored units: seconds per km for runs and per 100 m for swims.
const PACE_RANGES_SEC = { run: { min: 120, max: 900 }, swim: { min: 45, max: 300 } };

/** Returns the factor from a stored pace of `sport` to the same pace in `units`. */
function getPaceFactor(sport, units) {
  return getUnit('pace', units, sport).size / getUnit('pace', 'metric', sport).size;
}

function formatPaceInput(paceSec, sport, units) {
  return formatDurationInput(paceSec && paceSec * getPaceFactor(sport, units), PACE_PARTS);
}

/** The output is unrounded, so that a pace typed per mile reads back to the second. */
function createPaceField(label, sport, units) {
  const paceFactor = getPaceFactor(sport, units);
  const minSec = Math.round(PACE_RANGES_SEC[sport].min * paceFactor);
  const maxSec = Math.round(PACE_RANGES_SEC[sport].max * paceFactor);
  const rangeText = `${formatDuration(minSec)}–${formatDuration(maxSec)} ${getUnit('pace', units, sport).label}`;
  return createDurationField({ label, minSec, maxSec, rangeText, isOptional: true }).transform(
    (paceSec) => paceSec && paceSec / paceFactor,
  );
}

function createEffectiveFromField({ draft, thresholds, today }) {
  const otherDates = thresholds.filter(({ id }) => id !== draft.id).map(({ effectiveFrom }) => effectiveFrom);
  return (
    z
      .date()
      .transform((instant) => toLocalDate(instant))
      .refine((date) => date >= EARLIEST_DATE, 'Date must be in 2000 or later')
      // An accepted FTP offer can start tomorrow, and stays editable.
      .refine((date) => date <= today || date === draft.effectiveFrom, 'Date can’t be in the future')
      .refine(
        (date) => !otherDates.includes(date),
        'Another entry starts on this date. Edit that one instead.',
      )
  );
}

/** Returns the threshold that has `thresholdId`, else a new one from `today` with the values in effect. */
export function createThresholdDraft(thresholds, thresholdId, today) {
  const storedThreshold = thresholds.find(({ id }) => id === thresholdId);
  return storedThreshold ?? { ...findThresholdForDate(thresholds, today), id: null, effectiveFrom: today };
}

export function formatThresholdInputs(draft, units) {
  return {
    effectiveFrom: getStartOfDate(draft.effectiveFrom),
    ftpW: formatNumberInput(draft.ftpW),
    thresholdHr: formatNumberInput(draft.thresholdHr),
    runThresholdPaceSecPerKm: formatPaceInput(draft.runThresholdPaceSecPerKm, 'run', units),
    runFtpW: formatNumberInput(draft.runFtpW),
    swimThresholdPaceSecPer100m: formatPaceInput(draft.swimThresholdPaceSecPer100m, 'swim', units),
  };
}

export function createThresholdSchema({ draft, thresholds, profile: { maxHr, units }, today }) {
  return z.object({
    effectiveFrom: createEffectiveFromField({ draft, thresholds, today }),
    ftpW: ftpField,
    thresholdHr: thresholdHrField.refine(
      (thresholdHr) => thresholdHr < maxHr,
      `Threshold HR must be below your max HR (${maxHr} bpm)`,
    ),
    runThresholdPaceSecPerKm: createPaceField('Run pace', 'run', units),
    runFtpW: createNumberField({ label: 'Run FTP', ...FTP_W, unit: 'W', isOptional: true }),
    swimThresholdPaceSecPer100m: createPaceField('Swim pace', 'swim', units),
  });
}

/** Returns the argument of saveThreshold: `draft` with the edited entries of `values`, the output for `inputs`. */
export function applyThresholdEdits({ draft, units }, values, inputs) {
  return { ...draft, ...selectEditedValues(values, inputs, formatThresholdInputs(draft, units)) };
}
