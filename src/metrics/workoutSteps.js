// Builds the steps of a workout: a warm-up, a main set in the target zone, and a cool-down. A step is
// `{ kind, zone, durationMin }`, where `kind` is 'warmUp', 'build', 'work', 'recovery', 'coolDown' or
// 'optional'. `tssRates` is the TSS of one minute in each zone.
import { clampValue, sumValues } from '../utils/numbers';

export const REST_ZONE = 1;
const EASY_ZONE = 1;
const BUILD_ZONE = 2;
const BUILD_MIN = 5;
const TSS_TOLERANCE = 2;
const WARM_UP_OPTIONS_MIN = [15, 10, 5];
const MAX_WARM_UP_SHARE = 2 / 3;
const RECOVERY = { shareOfRepeat: 0.4, shortestMin: 2, longestMin: 5 };

function listShrinkingSets(repeatCount, longestMin, shortestMin) {
  return Array.from({ length: longestMin - shortestMin + 1 }, (_, index) => ({
    repeatCount,
    repeatMin: longestMin - index,
  }));
}

// prettier-ignore
const THRESHOLD_REPEATS = [
  [3, 10], [4, 7], [3, 9], [5, 5], [3, 8], [2, 11], [4, 5], [3, 6], [4, 4], [2, 7], [3, 4], [2, 5], [2, 4], [2, 3],
];

// Main sets run from hardest to easiest. Neighbours differ by less than twice TSS_TOLERANCE on every
// scale, and the easiest leaves room for a warm-up and a cool-down within 20 TSS.
const TEMPLATES = {
  longIntervals: { zone: 4, durationMin: 75, mainSets: [{ repeatCount: 4, repeatMin: 10, hasBuild: true }] },
  intervals: {
    zone: 4,
    durationMin: 60,
    mainSets: [
      ...THRESHOLD_REPEATS.map(([repeatCount, repeatMin]) => ({ repeatCount, repeatMin, hasBuild: true })),
      { repeatCount: 2, repeatMin: 3 },
    ],
  },
  tempo: {
    zone: 3,
    durationMin: 60,
    mainSets: [...listShrinkingSets(2, 20, 6), ...listShrinkingSets(1, 10, 8)],
  },
  endurance: { zone: 2, durationMin: 45, mainSets: listShrinkingSets(1, 35, 10) },
  rest: { zone: REST_ZONE, durationMin: 30, mainSets: [{ repeatCount: 1, repeatMin: 30 }] },
};

function sumStepMinutes(steps) {
  return sumValues(steps.map(({ durationMin }) => durationMin));
}

export function sumStepTss(steps, tssRates) {
  return sumValues(steps.map(({ zone, durationMin }) => durationMin * tssRates[zone - 1]));
}

function buildMainSteps(zone, { repeatCount, repeatMin, hasBuild }) {
  const work = { kind: 'work', zone, durationMin: repeatMin };
  const recoveryMin = Math.round(repeatMin * RECOVERY.shareOfRepeat);
  const recovery = {
    kind: 'recovery',
    zone: EASY_ZONE,
    durationMin: clampValue(recoveryMin, RECOVERY.shortestMin, RECOVERY.longestMin),
  };
  const steps = hasBuild ? [{ kind: 'build', zone: BUILD_ZONE, durationMin: BUILD_MIN }, work] : [work];
  for (let repeatIndex = 1; repeatIndex < repeatCount; repeatIndex += 1) steps.push(recovery, work);
  return steps;
}

/** Fills the template's duration with easy time around `mainSet`. The last `optionalMin` are optional. */
function buildSteps({ zone, durationMin }, mainSet, optionalMin = 0) {
  const mainSteps = buildMainSteps(zone, mainSet);
  const easyMin = durationMin - sumStepMinutes(mainSteps) - optionalMin;
  const warmUpMin = WARM_UP_OPTIONS_MIN.find((optionMin) => optionMin <= easyMin * MAX_WARM_UP_SHARE) ?? 0;
  return [
    { kind: 'warmUp', zone: EASY_ZONE, durationMin: warmUpMin },
    ...mainSteps,
    { kind: 'coolDown', zone: EASY_ZONE, durationMin: easyMin - warmUpMin },
    { kind: 'optional', zone: EASY_ZONE, durationMin: optionalMin },
  ].filter((step) => step.durationMin > 0);
}

/** Returns the TSS of the template with its hardest main set. */
export function computeTemplateTss(templateName, tssRates) {
  const template = TEMPLATES[templateName];
  return sumStepTss(buildSteps(template, template.mainSets[0]), tssRates);
}

/**
 * Returns `{ zone, durationMin, steps, isShortened }` with the main set whose workout is nearest to
 * `targetTss`. When the easiest is still too much, the closing easy time becomes optional. The rest
 * workout never changes.
 */
export function buildWorkout(templateName, tssRates, targetTss) {
  const template = TEMPLATES[templateName];
  const { zone, durationMin, mainSets } = template;
  const excesses = mainSets.map((mainSet) => sumStepTss(buildSteps(template, mainSet), tssRates) - targetTss);
  const distances = excesses.map(Math.abs);
  const setIndex = distances.indexOf(Math.min(...distances));
  const needsOptionalTime = zone !== REST_ZONE && excesses[setIndex] > TSS_TOLERANCE;
  const optionalMin = needsOptionalTime ? Math.round(excesses[setIndex] / tssRates[EASY_ZONE - 1]) : 0;
  return {
    zone,
    durationMin,
    steps: buildSteps(template, mainSets[setIndex], optionalMin),
    isShortened: setIndex > 0,
  };
}
