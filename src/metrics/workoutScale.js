// A workout's "scale" is the TSS source that will score it: 'power', 'hr' or 'pace'. It sets the
// intensity of each zone, and so the TSS and the target range of each step.
import { SEC_PER_MIN } from '../constants/time';
import { getSportFtp, getThresholdSpeed } from './thresholds';
import { computeTss, getTssExponent } from './tss';
import { listZoneRanges } from './zones';

// Zones 1 to 4. Pace uses the factors and the zone bounds of heart rate.
const INTENSITY_FACTORS = { power: [0.4, 0.65, 0.83, 0.98], hr: [0.72, 0.85, 0.92, 0.97] };
const TARGET_HALF_WIDTHS = [0.1, 0.05, 0.05, 0.05];
const PERCENT = 100;

function getThresholdValue(scale, threshold, sport) {
  if (scale === 'power') return getSportFtp(threshold, sport);
  return scale === 'hr' ? threshold.thresholdHr : getThresholdSpeed(threshold, sport);
}

/** Lists the scales for which `threshold` has a value, in order of preference. Few swims have heart rate. */
export function listScales(threshold, sport) {
  const scales = sport === 'swim' ? ['pace', 'hr'] : ['power', 'hr', 'pace'];
  return scales.filter((scale) => getThresholdValue(scale, threshold, sport));
}

/** Returns the TSS of one minute in each of zones 1 to 4. */
export function listTssRates(scale, sport) {
  return INTENSITY_FACTORS[scale === 'power' ? 'power' : 'hr'].map((intensityFactor) =>
    computeTss(SEC_PER_MIN, intensityFactor, getTssExponent(scale, sport)),
  );
}

function computeRange(zoneKind, zone, thresholdValue) {
  const zoneRange = listZoneRanges(zoneKind, thresholdValue)[zone - 1];
  const intensityFactor = INTENSITY_FACTORS[zoneKind][zone - 1];
  const halfWidth = TARGET_HALF_WIDTHS[zone - 1];
  return {
    low: Math.max(zoneRange.low, Math.round((intensityFactor - halfWidth) * thresholdValue)),
    high: Math.min(zoneRange.high, Math.round((intensityFactor + halfWidth) * thresholdValue)),
  };
}

/**
 * Returns `{ kind: 'power' | 'hr' | 'speed', low, high }` in W, bpm or m/s: a range around the zone's
 * intensity factor that stays inside the zone. `scale` is one of listScales(threshold, sport).
 */
export function computeTarget({ scale, zone, threshold, sport }) {
  const thresholdValue = getThresholdValue(scale, threshold, sport);
  if (scale !== 'pace') return { kind: scale, ...computeRange(scale, zone, thresholdValue) };
  const { low, high } = computeRange('hr', zone, PERCENT);
  return { kind: 'speed', low: (low * thresholdValue) / PERCENT, high: (high * thresholdValue) / PERCENT };
}
