// Arbitraries of what an athlete does. An action is `{ type, ...values }`, and ACTIONS[type].run applies it.
import * as fc from 'fast-check';
import { MS_PER_MIN, MS_PER_SEC } from '../../src/constants/time';
import { deleteActivity } from '../../src/services/activities/deleteActivity';
import { saveActivity } from '../../src/services/activities/saveActivity';
import { refreshDerivedData } from '../../src/services/derived/updateDerivedData';
import { syncHealthData } from '../../src/services/health/syncHealthData';
import { importFitFile } from '../../src/services/import/importFitFile';
import { updateProfile } from '../../src/services/profile';
import { saveRace } from '../../src/services/race/race';
import { deleteThreshold, loadThresholds, saveThreshold } from '../../src/services/thresholds';
import { saveCheckIn } from '../../src/services/today/checkIn';
import { addDaysToDate, toLocalDate } from '../../src/utils/dates';
import { buildActivity, buildThreshold } from '../builders';
import { readTable } from '../createTestContext';
import { buildFitFile } from '../fit/buildFitFile';

const SLOT_MIN = 30;
const RECORDING_SEC = 300;
const SAMPLE_VALUE_RANGES = { hrvSdnn: [30, 90], hrvRmssd: [30, 90], restingHr: [40, 70], weight: [55, 90] };

const anyInteger = (min, max) => fc.integer({ min, max });
const anyOptionalInteger = (min, max) => fc.option(anyInteger(min, max), { freq: 3 });
const anySubset = (fields) => fc.record(fields, { requiredKeys: [] });
// Instants are multiples of half an hour, so that they often coincide with each other and with midnight.
const anySlotsAgo = anyInteger(2, 10 * 48);
const anySport = fc.constantFrom('ride', 'ride', 'run', 'swim');
const anyIndex = fc.nat(20);
const anyKey = anyInteger(0, 11).map((keyIndex) => `record${String.fromCharCode(97 + keyIndex)}`);

const anySample = fc.oneof(
  fc.record({
    key: anyKey,
    metric: fc.constant('sleep'),
    slotsAgo: anySlotsAgo,
    slotCount: anyInteger(1, 20),
  }),
  ...Object.entries(SAMPLE_VALUE_RANGES).map(([metric, range]) =>
    fc.record({
      key: anyKey,
      metric: fc.constant(metric),
      slotsAgo: anySlotsAgo,
      value: anyInteger(...range),
    }),
  ),
);

function getPastInstant({ clock }, slotsAgo) {
  return new Date(clock.getNow().getTime() - slotsAgo * SLOT_MIN * MS_PER_MIN).toISOString();
}

function getRelativeDate({ clock }, dayOffset) {
  return addDaysToDate(toLocalDate(clock.getNow()), dayOffset);
}

async function pickActivityId(context, index) {
  const activities = await readTable(context, 'Activity');
  return activities[index % activities.length]?.id;
}

function buildSample(context, { slotsAgo, slotCount = 0, ...sample }) {
  const [startAt, endAt] = [slotsAgo + slotCount, slotsAgo].map((slots) => getPastInstant(context, slots));
  return { value: null, source: 'com.example.watch', startAt, endAt, ...sample };
}

function buildWorkout(context, { key, sport, slotsAgo, powerW }) {
  const startAt = getPastInstant(context, slotsAgo);
  const startMs = Date.parse(startAt);
  const endMs = startMs + RECORDING_SEC * MS_PER_SEC;
  const series = { hr: [{ startMs, endMs, value: 150 }], powerW: [{ startMs, endMs, value: powerW }] };
  return { key: `workout-${key}`, sport, startAt, endAt: new Date(endMs).toISOString(), series };
}

const ACTIONS = {
  addActivity: {
    values: {
      sport: anySport,
      slotsAgo: anySlotsAgo,
      avgPowerW: anyOptionalInteger(100, 350),
      avgHr: anyOptionalInteger(110, 180),
    },
    run: (context, { slotsAgo, ...fields }) =>
      saveActivity(context, {
        changes: buildActivity({ ...fields, rpe: 5, startAt: getPastInstant(context, slotsAgo) }),
        allowsMatch: true,
      }),
  },
  importFile: {
    values: { sport: anySport, slotsAgo: anySlotsAgo, powerW: anyOptionalInteger(150, 350) },
    async run(context, { slotsAgo, ...options }) {
      const startAt = getPastInstant(context, slotsAgo);
      await importFitFile(
        context,
        buildFitFile({ ...options, startAt, durationSec: RECORDING_SEC, hr: 155 }),
      );
      await refreshDerivedData(context);
    },
  },
  editActivity: {
    values: {
      index: anyIndex,
      slotsAgo: fc.option(anySlotsAgo, { freq: 2 }),
      changes: anySubset({
        sport: anySport,
        rpe: anyInteger(1, 10),
        isPowerIgnored: fc.boolean(),
        isHrIgnored: fc.boolean(),
      }),
    },
    async run(context, { index, slotsAgo, changes }) {
      const activityId = await pickActivityId(context, index);
      if (!activityId) return refreshDerivedData(context);
      const start = slotsAgo && { startAt: getPastInstant(context, slotsAgo) };
      return saveActivity(context, { activityId, changes: { ...changes, ...start }, allowsMatch: true });
    },
  },
  deleteActivity: {
    values: { index: anyIndex },
    run: async (context, { index }) => deleteActivity(context, await pickActivityId(context, index)),
  },
  saveThreshold: {
    values: {
      index: fc.option(anyIndex, { freq: 2 }),
      dayOffset: anyInteger(-12, 2),
      ftpW: anyOptionalInteger(150, 350),
      thresholdHr: anyInteger(150, 185),
    },
    async run(context, { index, dayOffset, ...values }) {
      const thresholds = await loadThresholds(context);
      const effectiveFrom = getRelativeDate(context, dayOffset);
      const editedThreshold =
        thresholds.find((threshold) => threshold.effectiveFrom === effectiveFrom) ??
        (index === null ? null : thresholds[index % thresholds.length]);
      return saveThreshold(context, buildThreshold({ id: editedThreshold?.id, effectiveFrom, ...values }));
    },
  },
  deleteThreshold: {
    values: { index: anyIndex },
    async run(context, { index }) {
      const thresholds = await loadThresholds(context);
      if (thresholds.length === 1) return refreshDerivedData(context);
      return deleteThreshold(context, thresholds[index % thresholds.length].id);
    },
  },
  saveCheckIn: {
    values: {
      dayOffset: anyInteger(-10, 0),
      changes: anySubset({
        hrvMs: anyOptionalInteger(30, 90),
        sleepMin: anyOptionalInteger(200, 600),
        weightKg: anyOptionalInteger(55, 90),
      }),
    },
    run: (context, { dayOffset, changes }) =>
      saveCheckIn(context, { date: getRelativeDate(context, dayOffset), changes }),
  },
  updateProfile: {
    values: {
      changes: anySubset({ weightKg: anyInteger(55, 90), startingWeeklyHours: anyOptionalInteger(1, 15) }),
    },
    run: (context, { changes }) => updateProfile(context, changes),
  },
  saveRace: {
    values: { dayOffset: anyOptionalInteger(0, 20) },
    run: (context, { dayOffset }) =>
      saveRace(
        context,
        dayOffset === null ? null : { name: 'Race', date: getRelativeDate(context, dayOffset) },
      ),
  },
  sync: {
    values: {
      state: fc.constantFrom('granted', 'granted', 'granted', 'denied'),
      samples: fc.array(anySample, { maxLength: 10 }),
      workouts: fc.array(
        fc.record({ key: anyKey, sport: anySport, slotsAgo: anySlotsAgo, powerW: anyInteger(150, 350) }),
        { maxLength: 2 },
      ),
      deletedKeys: fc.array(anyKey, { maxLength: 2 }),
    },
    run(context, { state, samples, workouts, deletedKeys }) {
      const { healthSource } = context;
      healthSource.setState(state);
      deletedKeys.forEach(healthSource.deleteRecord);
      healthSource.setSamples(samples.map((sample) => buildSample(context, sample)));
      healthSource.addWorkouts(workouts.map((workout) => buildWorkout(context, workout)));
      return syncHealthData(context);
    },
  },
};

export const anyAction = fc.oneof(
  ...Object.entries(ACTIONS).map(([type, { values }]) => fc.record({ type: fc.constant(type), ...values })),
);

/** Applies `action` through the services. Each action leaves the derived data up to date. */
export function runAction(context, { type, ...values }) {
  return ACTIONS[type].run(context, values);
}
