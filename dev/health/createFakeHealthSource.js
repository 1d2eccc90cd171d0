// An in-memory HealthSource for development and tests. docs/health-store.md defines the interface.
import { HEALTH_PERMISSION } from '../../src/constants/health';
import { findLatestDate, listDates, toLocalDate } from '../../src/utils/dates';
import { generateNightSamples, generateWorkout } from './generateHealthData';

const STATES = ['granted', 'denied', 'empty', 'slow', 'failing'];
const INITIAL_CURSOR = { nightsUntilAt: null, workoutsUntilAt: null, changeCount: 0 };
const EMPTY_SERIES = { hr: [], powerW: [], distanceM: [] };
const WORKOUT_DEFAULTS = {
  source: 'com.example.watch',
  isIndoor: false,
  movingSec: null,
  distanceM: null,
  pauses: [],
};

/**
 * Starts with permission not requested. Holds a generated night for every date up to `clock.getNow()`,
 * until `setSamples` replaces them, and no workouts until they are included or added.
 */
export function createFakeHealthSource({ clock }) {
  let state = 'granted';
  let isRequested = false;
  let includesNights = true;
  let includesWorkouts = false;
  const changes = [];
  const suppliedSeries = new Map();

  async function simulateStoreAccess() {
    if (state === 'failing') throw new Error('The fake health store is in the "failing" state');
    // The promise never settles, so the caller's timeout expires.
    if (state === 'slow') await new Promise(() => {});
  }

  async function getPermissionStatus() {
    if (!isRequested) return HEALTH_PERMISSION.notRequested;
    return state === 'denied' ? HEALTH_PERMISSION.denied : HEALTH_PERMISSION.granted;
  }

  /** Lists the generated records that ended after `afterAt` (null for all) and until `untilAt`. */
  function listGenerated(generateRecords, date, afterAt, untilAt) {
    return listDates(findLatestDate(date, afterAt && toLocalDate(afterAt)), toLocalDate(untilAt))
      .flatMap((day) => generateRecords(day) ?? [])
      .filter(({ endAt }) => endAt > (afterAt ?? '') && endAt <= untilAt);
  }

  function readPage(date, cursor) {
    const nowAt = clock.getNow().toISOString();
    const latestChanges = new Map(changes.slice(cursor.changeCount).map((change) => [change.key, change]));
    const listSupplied = (field) =>
      [...latestChanges.values()]
        .flatMap((change) => change[field] ?? [])
        .filter(({ endAt }) => toLocalDate(endAt) >= date);

    const nights = includesNights
      ? listGenerated(generateNightSamples, date, cursor.nightsUntilAt, nowAt)
      : [];
    const workouts = includesWorkouts
      ? listGenerated(generateWorkout, date, cursor.workoutsUntilAt, nowAt)
      : [];
    return {
      samples: [...nights, ...listSupplied('sample')],
      workouts: [...workouts, ...listSupplied('workout')].map(({ readSeries, ...workout }) => ({
        ...WORKOUT_DEFAULTS,
        ...workout,
      })),
      deletedRecordIds: [...latestChanges.values()]
        .filter(({ isDeleted }) => isDeleted)
        .map(({ key }) => key),
      cursor: {
        nightsUntilAt: nowAt,
        workoutsUntilAt: includesWorkouts ? nowAt : cursor.workoutsUntilAt,
        changeCount: changes.length,
      },
    };
  }

  function addSamples(samples) {
    changes.push(...samples.map((sample) => ({ key: sample.key, sample })));
  }

  return {
    storeName: 'Apple Health',
    getPermissionStatus,

    async requestPermission() {
      isRequested = true;
      return getPermissionStatus();
    },

    async readSince(date, { cursor = null } = {}) {
      await simulateStoreAccess();
      const page =
        state === 'granted'
          ? readPage(date, cursor ?? INITIAL_CURSOR)
          : { samples: [], workouts: [], deletedRecordIds: [], cursor };
      return { ...page, hasMore: false, hasRecoveryAccess: state !== 'denied' };
    },

    async readWorkoutSeries({ key, startAt }) {
      await simulateStoreAccess();
      const series = suppliedSeries.get(key) ?? generateWorkout(toLocalDate(startAt))?.readSeries();
      return { ...EMPTY_SERIES, ...series };
    },

    /** Selects one of STATES, and marks permission as requested. */
    setState(nextState) {
      if (!STATES.includes(nextState)) {
        throw new Error(`state must be one of ${STATES.join(', ')}, received ${nextState}`);
      }
      state = nextState;
      isRequested = true;
    },

    setIncludesWorkouts(isIncluded) {
      includesWorkouts = isIncluded;
    },

    /** Turns the generated nights off and adds `samples`. */
    setSamples(samples) {
      includesNights = false;
      addSamples(samples);
    },

    /** Adds samples, or edits those whose `key` exists. */
    addSamples,

    /** Adds or edits workouts: `{ key, sport, startAt, endAt }`, with optional `series` and WORKOUT_DEFAULTS. */
    addWorkouts(workouts) {
      for (const { series = {}, ...workout } of workouts) {
        changes.push({ key: workout.key, workout });
        suppliedSeries.set(workout.key, series);
      }
    },

    /** Replaces a workout's series without reporting a change, as when its samples arrive after it. */
    setWorkoutSeries(key, series) {
      suppliedSeries.set(key, series);
    },

    deleteRecord(key) {
      changes.push({ key, isDeleted: true });
    },
  };
}
