// Deterministic training: the same date always produces the same plain activity.
import { addMinutes } from 'date-fns';
import { DAYS_PER_WEEK, SEC_PER_MIN } from '../../src/constants/time';
import { countDaysBetween, getStartOfDate } from '../../src/utils/dates';
import { computeMean, sumValues } from '../../src/utils/numbers';
import { createRandom } from './createRandom';
import { TRAINING_WEEK, WEEK_VOLUMES } from './trainingWeek';

export const SAMPLE_THRESHOLD_HR = 168;
const FIRST_MONDAY = '2000-01-03';
// Speed at threshold for each watt of FTP, in m/s.
const THRESHOLD_SPEEDS_PER_WATT = { ride: 0.0375, run: 0.0142, swim: 0.0034 };

function generateStream({ sport, isIndoor }, steps, ftpW, getRandom) {
  const stream = {
    tSec: [],
    hr: [],
    powerW: sport === 'ride' ? [] : null,
    speedMps: [],
    altM: sport === 'swim' || isIndoor ? null : [],
    distanceM: [],
  };
  const terrainPhase = getRandom() * Math.PI;
  let [hr, drift, distanceM] = [92, 0, 0];
  for (const { durationSec, intensity } of steps) {
    for (let stepSec = 0; stepSec < durationSec; stepSec += 1) {
      const second = stream.tSec.length;
      drift = drift * 0.96 + getRandom() * (sport === 'ride' && !isIndoor ? 0.04 : 0.012);
      const effort = intensity * (1 + drift);
      const relativeHr = sport === 'ride' ? 0.53 + 0.44 * effort : 0.2 + 0.79 * effort;
      hr += (SAMPLE_THRESHOLD_HR * relativeHr + second / 1500 - hr) / 35;
      const speedMps =
        ftpW * THRESHOLD_SPEEDS_PER_WATT[sport] * (sport === 'ride' ? Math.sqrt(effort) : effort);
      distanceM += speedMps;
      stream.tSec.push(second);
      stream.hr.push(Math.round(hr));
      stream.powerW?.push(Math.round(ftpW * effort + 12 * getRandom()));
      stream.speedMps.push(Math.round(speedMps * 1000) / 1000);
      stream.altM?.push(
        Math.round(1800 + 600 * Math.sin(second / 700 + terrainPhase) + 140 * Math.sin(second / 170)) / 10,
      );
      stream.distanceM.push(Math.round(distanceM));
    }
  }
  return stream;
}

function buildLaps(steps, stream) {
  let endSec = 0;
  return steps.map(({ durationSec }) => {
    endSec += durationSec;
    const sliceLap = (column) => column.slice(endSec - durationSec, endSec);
    return {
      movingSec: durationSec,
      distanceM: sumValues(sliceLap(stream.speedMps)),
      avgHr: Math.round(computeMean(sliceLap(stream.hr))),
      avgPowerW: stream.powerW && Math.round(computeMean(sliceLap(stream.powerW))),
    };
  });
}

/** Returns the plain activity of `date` for an athlete with `ftpW`, or null on a day off. */
export function generateActivity(date, { ftpW, volume = 1 }) {
  const plan = TRAINING_WEEK[getStartOfDate(date).getDay()];
  if (!plan) return null;
  const dayIndex = countDaysBetween(FIRST_MONDAY, date);
  const getRandom = createRandom(dayIndex);
  const weekVolume = WEEK_VOLUMES[Math.floor(dayIndex / DAYS_PER_WEEK) % WEEK_VOLUMES.length];
  const durationScale = volume * weekVolume * (1 + 0.12 * getRandom());
  const steps = plan.steps.map(([minutes, intensity]) => ({
    durationSec: Math.round(minutes * SEC_PER_MIN * durationScale),
    intensity,
  }));
  const stream = generateStream(plan, steps, ftpW * (1 + 0.025 * getRandom()), getRandom);
  return {
    source: 'fit',
    externalKey: `sample-${date}`,
    sport: plan.sport,
    isIndoor: plan.isIndoor ?? false,
    startAt: addMinutes(getStartOfDate(date), plan.startMin + 12 * getRandom()).toISOString(),
    durationSec: stream.tSec.length,
    movingSec: stream.tSec.length,
    distanceM: stream.distanceM.at(-1),
    avgHr: null,
    maxHr: null,
    avgPowerW: null,
    normPowerW: null,
    rpe: null,
    notes: '',
    recordedFtpW: null,
    laps: buildLaps(steps, stream),
    stream,
  };
}
