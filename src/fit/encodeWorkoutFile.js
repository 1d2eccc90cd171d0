// Writes a FIT workout file, which a head unit or watch plays as timed steps with target ranges.
import { FitEncoder } from 'fit-file-parser/encoder';
import { MS_PER_SEC } from '../constants/time';
import { DEVELOPMENT_MANUFACTURER, FILE_ID_PROFILE, FIT_SPORTS, writeMessage } from './writeMessage';

const WORKOUT_FILE_TYPE = 5;
const TIME_DURATION_TYPE = 0;
const OPEN_TARGET_TYPE = 2;
// A zone number of 0 selects the custom range.
const CUSTOM_TARGET_VALUE = 0;
const MAX_NAME_LENGTH = 60;
const INTENSITIES = { active: 0, warmup: 2, cooldown: 3, recovery: 4 };

// Power up to 1000 and heart rate up to 100 mean percentages, so W and bpm are offset. Speed is in mm/s.
const TARGET_KINDS = {
  speed: { targetType: 0, encodeBound: (speedMps) => speedMps * 1000 },
  hr: { targetType: 1, encodeBound: (hr) => Math.max(hr, 1) + 100 },
  power: { targetType: 4, encodeBound: (powerW) => Math.max(powerW, 1) + 1000 },
};

const WORKOUT_PROFILE = {
  messageNumber: 26,
  fields: {
    sport: { number: 4, type: 'Enum' },
    stepCount: { number: 6, type: 'Uint16' },
    name: { number: 8, type: 'String' },
  },
};

const STEP_PROFILE = {
  messageNumber: 27,
  fields: {
    index: { number: 254, type: 'Uint16' },
    name: { number: 0, type: 'String' },
    durationType: { number: 1, type: 'Enum' },
    durationSec: { number: 2, type: 'Uint32', scale: MS_PER_SEC },
    targetType: { number: 3, type: 'Enum' },
    targetValue: { number: 4, type: 'Uint32' },
    targetLow: { number: 5, type: 'Uint32' },
    targetHigh: { number: 6, type: 'Uint32' },
    intensity: { number: 7, type: 'Enum' },
  },
};

/** MAX_NAME_LENGTH code points of up to 4 bytes fit in a FIT string of 254 bytes. */
function truncateName(name) {
  return [...name].slice(0, MAX_NAME_LENGTH).join('');
}

function encodeTarget(target) {
  if (!target) return { targetType: OPEN_TARGET_TYPE };
  const { targetType, encodeBound } = TARGET_KINDS[target.kind];
  return { targetType, targetLow: encodeBound(target.low), targetHigh: encodeBound(target.high) };
}

/**
 * Returns the file as a Uint8Array. `createdAt` is an ISO string. A step is `{ name, intensity,
 * durationSec, target }`, where `intensity` is a key of INTENSITIES and `target` is null or
 * `{ kind: 'power' | 'hr' | 'speed', low, high }` in W, bpm or m/s.
 */
export function encodeWorkoutFile({ name, sport, createdAt, steps }) {
  const encoder = new FitEncoder();
  const timeCreated = new Date(createdAt);
  writeMessage(encoder, FILE_ID_PROFILE, {
    type: WORKOUT_FILE_TYPE,
    manufacturer: DEVELOPMENT_MANUFACTURER,
    product: 0,
    // Devices tell workouts apart by their file_id. The number identifies neither phone nor athlete.
    serialNumber: FitEncoder.toFitTimestamp(timeCreated),
    timeCreated,
  });
  writeMessage(encoder, WORKOUT_PROFILE, {
    sport: FIT_SPORTS[sport],
    stepCount: steps.length,
    name: truncateName(name),
  });
  steps.forEach((step, index) => {
    writeMessage(encoder, STEP_PROFILE, {
      index,
      name: truncateName(step.name),
      durationType: TIME_DURATION_TYPE,
      durationSec: step.durationSec,
      targetValue: CUSTOM_TARGET_VALUE,
      ...encodeTarget(step.target),
      intensity: INTENSITIES[step.intensity],
    });
  });
  return encoder.close();
}
