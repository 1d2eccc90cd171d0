// Everything that depends only on the stream, so that later analysis never reads the samples again.
import { findBestEfforts } from './bestEfforts';
import { computeNormalizedPower } from './normalizedPower';

const JOULES_PER_KJ = 1000;
// A change of altitude below this is sensor noise.
const MIN_CLIMB_M = 3;
// A rise above this between two samples is a calibration, a first position fix or a lift.
const MAX_CLIMB_STEP_M = 50;

/** Returns the dense histogram, sum, mean and maximum of an integer column, or null without samples. */
function summarizeColumn(column) {
  if (!column) return null;
  const histogram = [];
  let sum = 0;
  let sampleCount = 0;
  for (let index = 0; index < column.length; index += 1) {
    const value = column[index];
    if (value === null) continue;
    while (histogram.length <= value) histogram.push(0);
    histogram[value] += 1;
    sum += value;
    sampleCount += 1;
  }
  return sampleCount === 0
    ? null
    : { histogram, sum, mean: sum / sampleCount, maximum: histogram.length - 1 };
}

/** Returns the work of an activity that has no power stream, or null without `avgPowerW`. */
export function estimateWorkKj({ avgPowerW, movingSec }) {
  return avgPowerW ? (avgPowerW * movingSec) / JOULES_PER_KJ : null;
}

function computeElevationGain(altM) {
  let gainM = 0;
  let referenceM = null;
  for (let index = 0; index < altM.length; index += 1) {
    if (altM[index] === null) continue;
    referenceM ??= altM[index];
    const changeM = altM[index] - referenceM;
    if (changeM >= MIN_CLIMB_M && changeM <= MAX_CLIMB_STEP_M) gainM += changeM;
    if (changeM >= MIN_CLIMB_M || changeM <= -MIN_CLIMB_M) referenceM = altM[index];
  }
  return gainM;
}

/**
 * Returns unrounded summary values, each null when its column is absent. A histogram is a dense array
 * of seconds, indexed by W or bpm. `bestEfforts` is the result of `findBestEfforts`.
 */
export function summarizeStream(stream, sport) {
  const power = summarizeColumn(stream.powerW);
  const hr = summarizeColumn(stream.hr);
  return {
    avgPowerW: power && power.mean,
    normPowerW: power && computeNormalizedPower(stream.powerW),
    avgHr: hr && hr.mean,
    maxHr: hr && hr.maximum,
    workKj: power && power.sum / JOULES_PER_KJ,
    elevationGainM: stream.altM ? computeElevationGain(stream.altM) : null,
    powerHistogram: power && power.histogram,
    hrHistogram: hr && hr.histogram,
    bestEfforts: findBestEfforts(stream, sport),
  };
}
