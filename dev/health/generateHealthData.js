// Deterministic health store contents: the same date always produces the same samples and workout.
import { addMinutes, addSeconds } from 'date-fns';
import { MS_PER_SEC, SEC_PER_MIN } from '../../src/constants/time';
import { countDaysBetween, getStartOfDate } from '../../src/utils/dates';

const SOURCE = 'com.example.watch';
const SERIES_INTERVAL_SEC = 5;

// Indexed by Date#getDay. The other weekdays have no workout.
const WORKOUT_PLANS = {
  0: { sport: 'run', startMin: 540, durationMin: 75, hr: 143, speedMps: 3.0, powerW: null },
  2: { sport: 'ride', startMin: 1080, durationMin: 60, hr: 148, speedMps: 8.6, powerW: 205 },
  4: { sport: 'run', startMin: 1065, durationMin: 45, hr: 151, speedMps: 3.3, powerW: null },
  6: { sport: 'ride', startMin: 570, durationMin: 130, hr: 136, speedMps: 7.9, powerW: 172 },
};

/** Returns a pseudo-random number from -1 to 1 that depends only on `date` and `channel`. */
function computeNoise(date, channel) {
  const wave = Math.sin(countDaysBetween('2000-01-01', date) * 12.9898 + channel * 78.233) * 43758.5453;
  return (wave - Math.floor(wave)) * 2 - 1;
}

/** Returns the samples of the night that ends on `date`: sleep, HRV, resting heart rate and weight. */
export function generateNightSamples(date) {
  const restfulness = computeNoise(date, 1);
  const wakeMin = Math.round(375 + 15 * computeNoise(date, 2));
  const bedMin = wakeMin - Math.round(465 + 45 * restfulness);
  const hrvMs = 62 + 5 * restfulness + 3 * computeNoise(date, 3);

  const buildSample = (name, metric, startMin, endMin, value) => ({
    key: `${date}-${name}`,
    metric,
    startAt: addMinutes(getStartOfDate(date), startMin).toISOString(),
    endAt: addMinutes(getStartOfDate(date), endMin).toISOString(),
    value,
    source: SOURCE,
  });
  return [
    buildSample('sleep-1', 'sleep', bedMin, 170, null),
    buildSample('sleep-2', 'sleep', 182, wakeMin, null),
    buildSample('hrv-1', 'hrvSdnn', 90, 90, Math.round(hrvMs - 3)),
    buildSample('hrv-2', 'hrvSdnn', 270, 270, Math.round(hrvMs + 3)),
    buildSample('resting-hr', 'restingHr', wakeMin, wakeMin, Math.round(49 - 2 * restfulness)),
    buildSample('weight', 'weight', wakeMin, wakeMin, Math.round(720 + 6 * computeNoise(date, 4)) / 10),
  ];
}

function generateSeries(start, durationSec, computeValue) {
  return Array.from({ length: durationSec / SERIES_INTERVAL_SEC }, (_, index) => {
    const startMs = start.getTime() + index * SERIES_INTERVAL_SEC * MS_PER_SEC;
    const effort = Math.sin(index / 19) + 0.4 * Math.sin(index / 4.3);
    return { startMs, endMs: startMs + SERIES_INTERVAL_SEC * MS_PER_SEC, value: computeValue(effort) };
  });
}

/** Returns the workout of `date` with a `readSeries` function, or null on a rest day. */
export function generateWorkout(date) {
  const plan = WORKOUT_PLANS[getStartOfDate(date).getDay()];
  if (!plan) return null;

  const start = addMinutes(getStartOfDate(date), plan.startMin);
  const durationSec = Math.round(plan.durationMin * (1 + 0.15 * computeNoise(date, 5))) * SEC_PER_MIN;
  const generate = (computeValue) => generateSeries(start, durationSec, computeValue);
  return {
    key: `${date}-workout`,
    sport: plan.sport,
    startAt: start.toISOString(),
    endAt: addSeconds(start, durationSec).toISOString(),
    readSeries: () => ({
      hr: generate((effort) => plan.hr + 9 * effort),
      powerW: plan.powerW === null ? [] : generate((effort) => plan.powerW * (1 + 0.18 * effort)),
      distanceM: generate((effort) => plan.speedMps * SERIES_INTERVAL_SEC * (1 + 0.06 * effort)),
    }),
  };
}
