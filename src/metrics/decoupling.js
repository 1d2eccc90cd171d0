// Aerobic decoupling: the fall in output per heartbeat from the first half of an effort to the second.
import { SEC_PER_HOUR } from '../constants/time';
import { computeMean } from '../utils/numbers';
import { computeNormalizedPower } from './normalizedPower';

const OUTPUT_FIELDS = { ride: 'powerW', run: 'speedMps' };
// An effort is steady when its normalised output is within 10% of its mean, and so are its two halves.
const MAX_VARIABILITY = 1.1;

function isSteadyEffort(outputs, halfMeans) {
  return (
    computeNormalizedPower(outputs) / computeMean(outputs) <= MAX_VARIABILITY &&
    Math.max(...halfMeans) / Math.min(...halfMeans) <= MAX_VARIABILITY
  );
}

function computeHalfMeans(values) {
  const middleIndex = Math.floor(values.length / 2);
  return [computeMean(values.slice(0, middleIndex)), computeMean(values.slice(middleIndex))];
}

/**
 * Returns decoupling in percent (positive when efficiency falls), by power for rides and by speed for
 * runs. Returns null unless a steady effort has an hour of samples with both output and heart rate.
 */
export function computeDecoupling(stream, sport) {
  const outputColumn = stream?.[OUTPUT_FIELDS[sport]];
  if (!outputColumn || !stream.hr) return null;
  const outputs = outputColumn.filter((output, index) => output !== null && stream.hr[index] !== null);
  if (outputs.length < SEC_PER_HOUR) return null;

  const [firstOutput, secondOutput] = computeHalfMeans(outputs);
  if (!isSteadyEffort(outputs, [firstOutput, secondOutput])) return null;
  const heartRates = stream.hr.filter((hr, index) => hr !== null && outputColumn[index] !== null);
  const [firstHr, secondHr] = computeHalfMeans(heartRates);
  return (1 - secondOutput / secondHr / (firstOutput / firstHr)) * 100;
}
