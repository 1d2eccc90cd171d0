import { ZONE_NAMES } from '../constants/labels';
import { formatNumber, joinDetails, measurePaceOrSpeed } from './formatNumbers';

const WORKOUT_NAMES = ['Z1 recovery', 'Z2 endurance', 'Z3 tempo', 'Z4 intervals'];
const STEP_NAMES = {
  warmUp: 'Warm up',
  build: 'Build',
  recovery: 'Recover',
  coolDown: 'Cool down',
  optional: 'Optional easy time',
};
const TARGET_UNITS = { power: 'W', hr: 'bpm' };
const TEMPO_ZONE = 3;
const MAX_COOL_DOWN_MIN = 15;

/** Formats as "Z4 intervals · 3 × 10 min" or "Z2 endurance". From tempo up, it states the time in zone. */
export function formatWorkoutTitle({ zone, steps }) {
  const repeats = steps.filter(({ kind }) => kind === 'work');
  return joinDetails(
    WORKOUT_NAMES[zone - 1],
    zone >= TEMPO_ZONE && `${repeats.length} × ${repeats[0].durationMin} min`,
  );
}

/** Names one of `steps`: "Warm up", "Endurance", "Threshold 2 of 3". */
export function formatStepName(steps, stepIndex) {
  const { kind, zone, durationMin } = steps[stepIndex];
  if (kind === 'coolDown' && durationMin > MAX_COOL_DOWN_MIN) return 'Easy finish';
  if (kind !== 'work') return STEP_NAMES[kind];
  const countRepeats = (someSteps) => someSteps.filter((step) => step.kind === 'work').length;
  const repeatCount = countRepeats(steps);
  const repeatSuffix = ` ${countRepeats(steps.slice(0, stepIndex + 1))} of ${repeatCount}`;
  return ZONE_NAMES[zone - 1] + (repeatCount > 1 ? repeatSuffix : '');
}

/** Returns a target range as a measure: "233–258 W", "160–168 bpm", "4:23–4:37 /km". */
export function measureTarget({ kind, low, high }, units, sport) {
  if (kind !== 'speed')
    return { value: `${formatNumber(low)}–${formatNumber(high)}`, unit: TARGET_UNITS[kind] };
  const [fastest, slowest] = [high, low].map((speedMps) => measurePaceOrSpeed(speedMps, units, sport));
  return { value: `${fastest.value}–${slowest.value}`, unit: fastest.unit };
}
