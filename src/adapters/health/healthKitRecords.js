// HealthKit type identifiers and units, and the conversion of its objects to plain samples and workouts.
import { HEALTH_KEY_SEPARATOR } from '../../constants/health';

export const SLEEP_TYPE = 'HKCategoryTypeIdentifierSleepAnalysis';
export const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
export const HRV_TYPE = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';

// Every query names its unit, because the library otherwise uses the user's preferred unit.
export const SAMPLE_TYPES = {
  [HRV_TYPE]: { metric: 'hrvSdnn', unit: 'ms' },
  HKQuantityTypeIdentifierRestingHeartRate: { metric: 'restingHr', unit: 'count/min' },
  HKQuantityTypeIdentifierBodyMass: { metric: 'weight', unit: 'kg' },
  [SLEEP_TYPE]: { metric: 'sleep' },
};

export const SERIES_TYPES = {
  HKQuantityTypeIdentifierHeartRate: {
    field: 'hr',
    unit: 'count/min',
    sports: ['ride', 'run', 'swim', 'other'],
  },
  HKQuantityTypeIdentifierCyclingPower: { field: 'powerW', unit: 'W', sports: ['ride'] },
  HKQuantityTypeIdentifierRunningPower: { field: 'powerW', unit: 'W', sports: ['run'] },
  HKQuantityTypeIdentifierDistanceCycling: { field: 'distanceM', unit: 'm', sports: ['ride'] },
  HKQuantityTypeIdentifierDistanceWalkingRunning: { field: 'distanceM', unit: 'm', sports: ['run'] },
  HKQuantityTypeIdentifierDistanceSwimming: { field: 'distanceM', unit: 'm', sports: ['swim'] },
};

// HKCategoryValueSleepAnalysis: unspecified, core, deep and REM. 0 is in bed and 2 is awake.
const ASLEEP_VALUES = [1, 3, 4, 5];
// HKWorkoutActivityType.
const SPORTS = { 13: 'ride', 37: 'run', 46: 'swim' };
const MULTISPORT_ACTIVITY_TYPE = 82;
// HKWorkoutEventType: the athlete's pause and resume, then the automatic pair.
const PAUSE_EVENT_PAIRS = [
  { pauseType: 1, resumeType: 2 },
  { pauseType: 5, resumeType: 6 },
];

const getSource = (object) => object.sourceRevision.source.bundleIdentifier;
const getInterval = ({ startDate, endDate }) => ({
  startAt: startDate.toISOString(),
  endAt: endDate.toISOString(),
});

export function convertSamples(type, samples) {
  return samples
    .filter((sample) => type !== SLEEP_TYPE || ASLEEP_VALUES.includes(sample.value))
    .map((sample) => ({
      key: sample.uuid,
      metric: SAMPLE_TYPES[type].metric,
      ...getInterval(sample),
      value: type === SLEEP_TYPE ? null : sample.quantity,
      source: getSource(sample),
    }));
}

export function convertSeriesPoint(sample) {
  return {
    startMs: sample.startDate.getTime(),
    endMs: sample.endDate.getTime(),
    value: sample.quantity,
    source: getSource(sample),
  };
}

/** A pause without a later resume event lasts until the workout ends. */
function listPauses({ events = [], endDate }) {
  return PAUSE_EVENT_PAIRS.flatMap(({ pauseType, resumeType }) =>
    events
      .filter(({ type }) => type === pauseType)
      .map(({ startDate }) => {
        const resumeEvent = events.find((event) => event.type === resumeType && event.startDate >= startDate);
        return getInterval({ startDate, endDate: resumeEvent?.startDate ?? endDate });
      }),
  );
}

/** Returns one workout, or one for each swim, ride and run of a multisport workout. */
export function convertWorkout(workout) {
  const wholeWorkout = {
    key: workout.uuid,
    source: getSource(workout),
    sport: SPORTS[workout.workoutActivityType] ?? 'other',
    isIndoor: Boolean(workout.metadata.HKIndoorWorkout),
    ...getInterval(workout),
    movingSec: workout.duration.quantity,
    distanceM: workout.totalDistance?.quantity ?? null,
    pauses: listPauses(workout),
  };
  const legs = (workout.activities ?? []).filter(({ activityType }) => activityType in SPORTS);
  if (workout.workoutActivityType !== MULTISPORT_ACTIVITY_TYPE || legs.length === 0) return [wholeWorkout];

  return legs.map((leg, index) => ({
    ...wholeWorkout,
    key: `${workout.uuid}${HEALTH_KEY_SEPARATOR}${index}`,
    sport: SPORTS[leg.activityType],
    ...getInterval(leg),
    movingSec: leg.duration,
    distanceM: null,
  }));
}
