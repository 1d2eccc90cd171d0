// Best efforts lie within one segment: consecutive samples with no pause or missing data over 30 s.

export const POWER_DURATIONS_SEC = [
  5, 10, 15, 30, 45, 60, 120, 180, 300, 480, 720, 1200, 1800, 2700, 3600, 5400, 7200,
];
export const RUN_TEST_DURATION_SEC = 720;
const RUN_DISTANCES_M = [1000, 5000, 10000, 21098, 42195];

const MAX_GAP_SEC = 30;
const MAX_RUN_SPEED_MPS = 10;
const JITTER_WINDOW_SEC = 10;

/** Returns the non-null `values` of each segment. */
function splitSegments(tSec, values) {
  const segments = [];
  let segment = null;
  let previousSec = -Infinity;
  for (let index = 0; index < values.length; index += 1) {
    if (values[index] === null) continue;
    if (tSec[index] - previousSec - 1 > MAX_GAP_SEC) {
      segment = [];
      segments.push(segment);
    }
    segment.push(values[index]);
    previousSec = tSec[index];
  }
  return segments;
}

/** Returns prefix sums: element `i` is the energy of the first `i` seconds, in J. */
function accumulatePower(powerW) {
  const totals = [0];
  for (let index = 0; index < powerW.length; index += 1) totals[index + 1] = totals[index] + powerW[index];
  return totals;
}

/**
 * A position jump is faster than MAX_RUN_SPEED_MPS since the last change, at `changeIndex`, and also over the
 * last JITTER_WINDOW_SEC. Watches often write one long step after a few short ones, which is not a jump.
 */
function isPositionJump(distanceM, index, changeIndex) {
  const stepM = distanceM[index] - distanceM[index - 1];
  if (stepM <= MAX_RUN_SPEED_MPS * Math.min(index - changeIndex, MAX_GAP_SEC)) return false;
  const windowM = distanceM[index] - distanceM[Math.max(index - JITTER_WINDOW_SEC, 0)];
  return Math.max(stepM, windowM) > MAX_RUN_SPEED_MPS * JITTER_WINDOW_SEC;
}

/** Returns prefix sums: element `i` is the distance of the first `i` seconds, without resets and jumps. */
function accumulateDistance(distanceM) {
  const totals = [0];
  let stepM = 0;
  let changeIndex = 0;
  for (let index = 1; index < distanceM.length; index += 1) {
    stepM = distanceM[index] - distanceM[index - 1];
    if (stepM !== 0) {
      if (stepM < 0 || (stepM > MAX_RUN_SPEED_MPS && isPositionJump(distanceM, index, changeIndex)))
        stepM = 0;
      changeIndex = index;
    }
    totals[index] = totals[index - 1] + stepM;
  }
  // A sample holds the distance at the start of its second, so the last second repeats the previous step.
  totals.push(totals[totals.length - 1] + Math.min(stepM, MAX_RUN_SPEED_MPS));
  return totals;
}

/** Returns the largest increase over `windowSec` in any of the prefix sums, or 0 when all are shorter. */
function findMaxIncrease(segmentTotals, windowSec) {
  let maxIncrease = 0;
  for (const totals of segmentTotals) {
    for (let end = totals.length - 1; end >= windowSec; end -= 1) {
      const increase = totals[end] - totals[end - windowSec];
      if (increase > maxIncrease) maxIncrease = increase;
    }
  }
  return maxIncrease;
}

/** Returns the fewest seconds in which any of the prefix sums increases by `targetM`, or Infinity. */
function findMinDuration(segmentTotals, targetM) {
  let minDurationSec = Infinity;
  for (const totals of segmentTotals) {
    if (totals[totals.length - 1] < targetM) continue;
    let start = 0;
    for (let end = 1; end < totals.length; end += 1) {
      for (; totals[end] - totals[start] >= targetM; start += 1) {
        if (end - start < minDurationSec) minDurationSec = end - start;
      }
    }
  }
  return minDurationSec;
}

function findPowerEfforts({ tSec, powerW }) {
  const segmentTotals = splitSegments(tSec, powerW).map(accumulatePower);
  return POWER_DURATIONS_SEC.map((target) => ({
    kind: 'power',
    target,
    value: findMaxIncrease(segmentTotals, target) / target,
  }));
}

function findRunEfforts({ tSec, distanceM }) {
  const segmentTotals = splitSegments(tSec, distanceM).map(accumulateDistance);
  const testDistanceM = findMaxIncrease(segmentTotals, RUN_TEST_DURATION_SEC);
  return [
    { kind: 'distance', target: RUN_TEST_DURATION_SEC, value: testDistanceM },
    ...RUN_DISTANCES_M.map((target) => ({
      kind: 'time',
      target,
      value: findMinDuration(segmentTotals, target),
    })),
  ];
}

/**
 * Returns `{ kind, target, value }` for each target that the stream reaches:
 * 'power' (seconds → mean W), and for runs 'distance' (seconds → metres) and 'time' (metres → seconds).
 */
export function findBestEfforts(stream, sport) {
  return [
    ...(stream.powerW ? findPowerEfforts(stream) : []),
    ...(stream.distanceM && sport === 'run' ? findRunEfforts(stream) : []),
  ].filter(({ value }) => value > 0 && value < Infinity);
}
