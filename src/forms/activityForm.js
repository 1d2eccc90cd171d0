// The form of a manual entry, and of an edit. `formData` is `{ activity, powerSampleCount, profile, thresholds }`,
// where `activity` is null for a new entry.
import { startOfMinute, subSeconds } from 'date-fns';
import * as z from 'zod';
import { ACTIVITY_DURATION_SEC, MAX_NOTES_LENGTH } from '../constants/limits';
import { EARLIEST_DATE, SEC_PER_HOUR } from '../constants/time';
import { maskIgnoredSensors } from '../metrics/activityScore';
import { findThresholdForDate } from '../metrics/thresholds';
import { computeTrainingStress, isUnrated } from '../metrics/tss';
import { getStartOfDate, toLocalDate } from '../utils/dates';
import { formatMeasure, formatNumber, measurePaceOrSpeed } from '../utils/formatNumbers';
import { createDistanceField, formatDistanceInput } from './distanceField';
import { createDurationField, formatDurationInput } from './durationField';
import { createNumberField, formatNumberInput } from './fields';

const DURATION_PARTS = ['hours', 'minutes', 'seconds'];
// Above any sustained human speed in the sport, so only a typing error exceeds them.
const MAX_SPEEDS_MPS = { ride: 28, run: 10, swim: 3, other: 45 };
const BLANK_ACTIVITY = {
  movingSec: null,
  distanceM: null,
  avgHr: null,
  avgPowerW: null,
  rpe: null,
  notes: '',
};

const DURATION_FIELD = createDurationField({
  label: 'Duration',
  minSec: ACTIVITY_DURATION_SEC.min,
  maxSec: ACTIVITY_DURATION_SEC.max,
  rangeText: '1 min–24 h',
});
const HR_FIELD = createNumberField({ label: 'Average HR', min: 30, max: 230, unit: 'bpm', isOptional: true });
const POWER_FIELD = createNumberField({
  label: 'Average power',
  min: 10,
  max: 1500,
  unit: 'W',
  isOptional: true,
});
const NOTES_FIELD = z.string().max(MAX_NOTES_LENGTH, {
  error: ({ input }) =>
    `Notes can be up to ${formatNumber(MAX_NOTES_LENGTH)} characters. Remove ${formatNumber(input.length - MAX_NOTES_LENGTH)}.`,
});

/** The measures of an imported or synced activity come from its recording, and are not typed. */
export function isRecorded(activity) {
  return Boolean(activity) && activity.source !== 'manual';
}

/** Returns the start of a workout that ends at `now`. One hour stands in for a missing or invalid `duration`. */
export function getDefaultStart(now, duration) {
  return startOfMinute(subSeconds(now, DURATION_FIELD.safeParse(duration).data ?? SEC_PER_HOUR));
}

export function buildActivityValues({ activity, profile }, now) {
  const { sport = profile.sports[0], ...fields } = activity ?? BLANK_ACTIVITY;
  return {
    sport,
    start: activity ? new Date(activity.startAt) : getDefaultStart(now),
    duration: formatDurationInput(fields.movingSec, DURATION_PARTS),
    distance: formatDistanceInput(fields.distanceM, profile.units, sport),
    avgHr: formatNumberInput(fields.avgHr),
    avgPower: formatNumberInput(fields.avgPowerW),
    rpe: fields.rpe,
    notes: fields.notes,
    usesPower: !fields.isPowerIgnored,
    usesHr: !fields.isHrIgnored,
  };
}

/** Returns a schema for each field, whose output is the Activity columns that the field sets. */
function createFieldSchemas({ sport, units, now }) {
  return {
    sport: z.string().transform(() => ({ sport })),
    start: z
      .date()
      .min(getStartOfDate(EARLIEST_DATE), 'Start can’t be before the year 2000')
      .max(now, 'Start can’t be in the future')
      .transform((start) => ({ startAt: start.toISOString() })),
    duration: DURATION_FIELD.transform((durationSec) => ({ durationSec, movingSec: durationSec })),
    distance: createDistanceField(units, sport).transform((distanceM) => ({ distanceM })),
    avgHr: HR_FIELD.transform((avgHr) => ({ avgHr })),
    avgPower: POWER_FIELD.transform((avgPowerW) => ({ avgPowerW, normPowerW: avgPowerW })),
    rpe: z
      .number()
      .nullable()
      .transform((rpe) => ({ rpe })),
    notes: NOTES_FIELD.transform((notes) => ({ notes })),
    usesPower: z.boolean().transform((usesPower) => ({ isPowerIgnored: !usesPower })),
    usesHr: z.boolean().transform((usesHr) => ({ isHrIgnored: !usesHr })),
  };
}

/** Lists every field of a new entry, and of an edit only those that differ from the stored activity. */
function listEditedFields(values, formData) {
  const { activity, profile } = formData;
  if (!activity) return Object.keys(values);
  const distanceSport = isRecorded(activity) ? activity.sport : values.sport;
  const storedValues = {
    ...buildActivityValues(formData),
    distance: formatDistanceInput(activity.distanceM, profile.units, distanceSport),
  };
  return Object.keys(values).filter(
    (field) => JSON.stringify(values[field]) !== JSON.stringify(storedValues[field]),
  );
}

function findSpeedError({ sport, distanceM, movingSec }, units) {
  const speedMps = distanceM / movingSec;
  if (!movingSec || !(speedMps > MAX_SPEEDS_MPS[sport])) return null;
  return `That would be ${formatMeasure(measurePaceOrSpeed(speedMps, units, sport))}. Check the distance and duration.`;
}

/**
 * Returns `{ changes, errors, stress }`: the Activity columns to write, a message for each invalid field, and
 * the `{ tss, tssSource, intensityFactor }` that saving would give, which is null while it is unknown.
 */
export function evaluateActivityForm(values, formData, now) {
  const { activity, powerSampleCount, profile, thresholds } = formData;
  const schemas = createFieldSchemas({ sport: values.sport, units: profile.units, now });
  const changes = {};
  const errors = {};
  for (const field of listEditedFields(values, formData)) {
    const { data, error } = schemas[field].safeParse(values[field]);
    if (error) errors[field] = error.issues[0].message;
    else Object.assign(changes, data);
  }

  const draft = { ...activity, ...changes };
  const speedError = !isRecorded(activity) && !errors.duration && findSpeedError(draft, profile.units);
  if (speedError) errors.distance ??= speedError;
  if (errors.distance || errors.avgHr || errors.avgPower) return { changes, errors, stress: null };

  const threshold = findThresholdForDate(thresholds, toLocalDate(values.start));
  const stress = computeTrainingStress(maskIgnoredSensors(draft), threshold, powerSampleCount);
  const needsRating = isUnrated({ ...draft, ...stress });
  // An activity that arrived unrated may stay so; an edit never removes a score.
  if (needsRating && !(activity && isUnrated(activity)))
    errors.rpe = 'Rate your effort, as nothing else here can score this activity';
  return { changes, errors, stress: needsRating || errors.duration ? null : stress };
}

/** Creates the form's schema. Its output is the `changes` of evaluateActivityForm at the time of saving. */
export function createActivitySchema(formData, getNow) {
  return z.custom().transform((values, context) => {
    const { changes, errors } = evaluateActivityForm(values, formData, getNow());
    for (const [field, message] of Object.entries(errors))
      context.addIssue({ code: 'custom', path: [field], message });
    return changes;
  });
}
