// Health Connect record types, and the conversion of its records to plain samples and workouts.
import { HEALTH_KEY_SEPARATOR } from '../../constants/health';

export const WORKOUT_TYPE = 'ExerciseSession';
export const RECOVERY_TYPES = ['HeartRateVariabilityRmssd', 'SleepSession'];

// SleepSessionRecord stages: sleeping, light, deep and REM. 1, 3 and 7 are awake or out of bed.
const ASLEEP_STAGES = [2, 4, 5, 6];
const UNKNOWN_STAGE = 0;
const PAUSE_SEGMENT_TYPE = 39;
const EXERCISE_TYPES = {
  8: { sport: 'ride', isIndoor: false },
  9: { sport: 'ride', isIndoor: true },
  56: { sport: 'run', isIndoor: false },
  57: { sport: 'run', isIndoor: true },
  73: { sport: 'swim', isIndoor: false },
  74: { sport: 'swim', isIndoor: true },
};
const OTHER_EXERCISE = { sport: 'other', isIndoor: false };

/** Java's Instant prints 0 to 9 fraction digits. The result always has 3, so that it sorts as text. */
const normalizeInstant = (text) => new Date(text).toISOString();
const getInterval = ({ startTime, endTime }) => ({
  startAt: normalizeInstant(startTime),
  endAt: normalizeInstant(endTime),
});

function convertMeasurement({ metadata, time }, metric, value) {
  const interval = getInterval({ startTime: time, endTime: time });
  return [{ key: metadata.id, metric, ...interval, value, source: metadata.dataOrigin }];
}

/** Unknown stages count as sleep only when no stage is asleep, and a session without stages counts whole. */
function listAsleepIntervals(session) {
  if (session.stages.length === 0) return [session];
  const asleepStages = session.stages.filter(({ stage }) => ASLEEP_STAGES.includes(stage));
  return asleepStages.length > 0
    ? asleepStages
    : session.stages.filter(({ stage }) => stage === UNKNOWN_STAGE);
}

function convertSleepSession(session) {
  return listAsleepIntervals(session).map((interval, index) => ({
    key: `${session.metadata.id}${HEALTH_KEY_SEPARATOR}${index}`,
    metric: 'sleep',
    ...getInterval(interval),
    value: null,
    source: session.metadata.dataOrigin,
  }));
}

/** Maps a record type to the function that converts one record to samples. */
export const SAMPLE_CONVERTERS = {
  HeartRateVariabilityRmssd: (record) =>
    convertMeasurement(record, 'hrvRmssd', record.heartRateVariabilityMillis),
  RestingHeartRate: (record) => convertMeasurement(record, 'restingHr', record.beatsPerMinute),
  Weight: (record) => convertMeasurement(record, 'weight', record.weight.inKilograms),
  SleepSession: convertSleepSession,
};

function createPoint(record, startTime, endTime, value) {
  return {
    startMs: Date.parse(startTime),
    endMs: Date.parse(endTime),
    value,
    source: record.metadata.dataOrigin,
  };
}

export const SERIES_TYPES = {
  HeartRate: {
    field: 'hr',
    convertRecord: (record) =>
      record.samples.map(({ time, beatsPerMinute }) => createPoint(record, time, time, beatsPerMinute)),
  },
  Power: {
    field: 'powerW',
    convertRecord: (record) =>
      record.samples.map(({ time, power }) => createPoint(record, time, time, power.inWatts)),
  },
  Distance: {
    field: 'distanceM',
    convertRecord: (record) => [
      createPoint(record, record.startTime, record.endTime, record.distance.inMeters),
    ],
  },
};

/** A session has no distance or timer time of its own. Both are derived from its series and pauses. */
export function convertExerciseSession(session) {
  return {
    key: session.metadata.id,
    source: session.metadata.dataOrigin,
    ...(EXERCISE_TYPES[session.exerciseType] ?? OTHER_EXERCISE),
    ...getInterval(session),
    movingSec: null,
    distanceM: null,
    pauses: session.segments.filter(({ segmentType }) => segmentType === PAUSE_SEGMENT_TYPE).map(getInterval),
  };
}
