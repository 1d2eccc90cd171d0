// Today's workout. The recovery band sets its zone and duration; recent load and a race taper cap its TSS.
import { TRAINING_SPORTS } from '../constants/sports';
import { computeMean } from '../utils/numbers';
import { HIGH_FATIGUE_TSB } from './dailyLoad';
import { describeReason } from './recommendationReason';
import { listScales, listTssRates } from './workoutScale';
import { buildWorkout, computeTemplateTss, sumStepTss } from './workoutSteps';

export const CAP_DAY_COUNT = 7;
export const SPORT_DAY_COUNT = 14;
const CAP_FACTOR = 1.2;
const MIN_TARGET_TSS = 20;
// A planned TSS that is nearer to 0 than to the minimum target is a rest day.
const TAPER_REST_TSS = MIN_TARGET_TSS / 2;
// Heart rate and pace score an activity's mean, which gives a few percent less than the sum of its steps.
const COMPLETED_SHARE = 0.9;
const FRESH_TSB = 5;
const BAND_TEMPLATES = { ready: 'intervals', moderate: 'tempo', easy: 'endurance', rest: 'rest' };

/** Returns the most frequent of `values`, or undefined when empty. A tie goes to the one that occurs last. */
function findMostFrequent(values) {
  const counts = values.map((value) => values.filter((other) => other === value).length);
  return values[counts.lastIndexOf(Math.max(...counts))];
}

/** Returns the most frequent training sport of `activities`, which are sorted by start. */
export function selectSport(activities, profileSports) {
  const sports = activities.map(({ sport }) => sport).filter((sport) => TRAINING_SPORTS.includes(sport));
  return findMostFrequent(sports) ?? profileSports[0];
}

/** Returns the scale that scored most `activities` of `sport`, else the preferred one that has a threshold. */
export function selectScale(activities, threshold, sport) {
  const scales = listScales(threshold, sport);
  const usedScales = activities
    .filter((activity) => activity.sport === sport && scales.includes(activity.tssSource))
    .map(({ tssSource }) => tssSource);
  return findMostFrequent(usedScales) ?? scales[0] ?? 'hr';
}

/** Returns the highest target that `dailyTssValues`, those of the 7 days before today, allow. */
export function computeLoadCap(dailyTssValues) {
  return CAP_FACTOR * computeMean(dailyTssValues);
}

function selectBandByTsb(tsb) {
  if (tsb < HIGH_FATIGUE_TSB) return 'rest';
  return tsb <= FRESH_TSB ? 'easy' : 'moderate';
}

/** Returns `band`, lowered to rest on a taper's rest day and to easy on the day before the race. */
function selectTaperBand(band, taperTss, isRaceEve) {
  if (band === 'rest' || (taperTss !== null && taperTss < TAPER_REST_TSS)) return 'rest';
  return isRaceEve ? 'easy' : band;
}

function buildCappedWorkout(band, tssRates, capTss) {
  const allowsLongIntervals = band === 'ready' && capTss >= computeTemplateTss('longIntervals', tssRates);
  const templateName = allowsLongIntervals ? 'longIntervals' : BAND_TEMPLATES[band];
  const targetTss = Math.max(MIN_TARGET_TSS, Math.min(computeTemplateTss(templateName, tssRates), capTss));
  return { ...buildWorkout(templateName, tssRates, targetTss), targetTss };
}

/**
 * Returns `{ sport, scale, zone, durationMin, targetTss, steps, reason }`. `taperTss` is the race plan's
 * TSS for today, or null outside a taper. It applies only where it lowers the workout.
 */
export function recommendWorkout({
  band,
  tsb,
  sport,
  scale,
  loadCapTss,
  taperTss = null,
  isRaceEve = false,
}) {
  const tssRates = listTssRates(scale, sport);
  const usualBand = band === 'unknown' ? selectBandByTsb(tsb) : band;
  const usualWorkout = buildCappedWorkout(usualBand, tssRates, loadCapTss);
  const taperBand = selectTaperBand(usualBand, taperTss, isRaceEve);
  const capTss = Math.min(loadCapTss, taperTss ?? Infinity);
  const { isShortened, ...workout } = buildCappedWorkout(taperBand, tssRates, capTss);
  const isTapered = workout.zone < usualWorkout.zone || workout.targetTss < usualWorkout.targetTss;
  return {
    sport,
    scale,
    ...workout,
    reason: describeReason({ band, workout, isShortened, isTapered, isRaceEve }),
  };
}

/** Returns true once `todayTss` reaches `targetTss`, both rounded as the athlete sees them. */
export function isTargetReached(todayTss, targetTss) {
  return Math.round(todayTss) >= Math.round(targetTss);
}

/** Returns true once `todayTss` is what the required steps score, which can be a little below the target. */
export function areStepsCompleted(todayTss, { steps, scale, sport }) {
  const requiredSteps = steps.filter(({ kind }) => kind !== 'optional');
  return todayTss >= COMPLETED_SHARE * sumStepTss(requiredSteps, listTssRates(scale, sport));
}
