// Converts one FIT session to a plain activity.
import { FTP_W, MAX_RPE } from '../constants/limits';
import { MS_PER_SEC } from '../constants/time';
import { isValidStart } from '../metrics/activityTiming';
import { UserFacingError } from '../utils/UserFacingError';
import { FIT_ERROR_MESSAGES } from './errorMessages';
import { isInRange, readDistance, readHr, readPositiveNumber, readPower, readUnixSec } from './fieldValues';
import { readSessionTiming } from './sessionTiming';

const SPORTS = new Map([
  ['cycling', 'ride'],
  ['e_biking', 'ride'],
  ['running', 'run'],
  ['swimming', 'swim'],
]);
// Gym equipment writes the sport `fitness_equipment`, and names the activity in `sub_sport`.
const EQUIPMENT_SPORTS = new Map([
  ['indoor_cycling', 'ride'],
  ['spin', 'ride'],
  ['treadmill', 'run'],
  ['indoor_running', 'run'],
]);
const INDOOR_SUB_SPORT_PATTERN = /^(indoor_|(treadmill|spin|virtual_activity|elliptical|stair_climbing)$)/;
const MAX_LAP_TO_SESSION_RATIO = 1.05;
// `workout_rpe` is RPE × 10. A value below 10 comes from an app that does not scale it.
const RPE_SCALE = 10;

function readSport({ session, part }) {
  const { sport, sub_sport: subSport } = session.sport === undefined ? (part.sports[0] ?? {}) : session;
  const isEquipment = sport === 'fitness_equipment';
  return {
    sport: SPORTS.get(sport) ?? (isEquipment ? EQUIPMENT_SPORTS.get(subSport) : null) ?? 'other',
    isIndoor: isEquipment || INDOOR_SUB_SPORT_PATTERN.test(subSport),
  };
}

function readRpe(session) {
  const value = readPositiveNumber(session.workout_rpe, MAX_RPE * RPE_SCALE);
  return Math.round(value < RPE_SCALE ? value : value / RPE_SCALE) || null;
}

/** In a multisport file, `zones_target` may hold the running threshold. */
function readRecordedFtp({ session, part }) {
  const zonesTarget = part.sessions.length === 1 ? part.zones_target : null;
  const ftpW = readPower(session.threshold_power) ?? readPower(zonesTarget?.functional_threshold_power);
  return ftpW >= FTP_W.min && ftpW <= FTP_W.max ? ftpW : null;
}

/** A lap belongs to the session that contains its midpoint, since its start may be a second early. */
function readLaps({ part, range }, sessionMovingSec) {
  const maxLapSec = sessionMovingSec * MAX_LAP_TO_SESSION_RATIO;
  return part.laps.flatMap((lap) => {
    const movingSec = Math.round(
      readPositiveNumber(lap.total_timer_time ?? lap.total_elapsed_time, maxLapSec),
    );
    const midpointSec = readUnixSec(lap.start_time) + movingSec / 2;
    const isInSession = part.sessions.length === 1 || isInRange(midpointSec, range);
    if (movingSec === 0 || !isInSession) return [];
    return {
      movingSec,
      distanceM: readDistance(lap.total_distance),
      avgHr: readHr(lap.avg_heart_rate),
      avgPowerW: readPower(lap.avg_power),
    };
  });
}

function measureStreamDistance(stream) {
  const distances = stream?.distanceM?.filter((distanceM) => distanceM !== null) ?? [];
  return readDistance(distances.at(-1) - distances[0]);
}

/** Returns the activity of an entry of `listSessions`, without `externalKey`, or throws a UserFacingError. */
export function convertSession(entry, { strapHrBySecond, now }) {
  const { session, startSec } = entry;
  const start = new Date(startSec * MS_PER_SEC);
  if (!isValidStart(start, now)) throw new UserFacingError(FIT_ERROR_MESSAGES.invalidStart);

  const { sport, isIndoor } = readSport(entry);
  const { movingSec, durationSec, stream } = readSessionTiming(entry, strapHrBySecond);
  return {
    source: 'fit',
    sport,
    isIndoor,
    startAt: start.toISOString(),
    durationSec,
    movingSec,
    distanceM: readDistance(session.total_distance) ?? measureStreamDistance(stream),
    avgHr: readHr(session.avg_heart_rate),
    maxHr: readHr(session.max_heart_rate),
    avgPowerW: readPower(session.avg_power),
    normPowerW: readPower(session.normalized_power),
    rpe: readRpe(session),
    notes: '',
    // Without a power meter, the device's FTP is a factory default.
    recordedFtpW: sport === 'ride' && stream?.powerW ? readRecordedFtp(entry) : null,
    laps: readLaps(entry, movingSec),
    stream,
  };
}
