// The HealthSource for iOS. docs/health-store.md defines the interface.
import { HEALTH_KEY_SEPARATOR, HEALTH_PERMISSION } from '../../constants/health';
import { getStartOfDate } from '../../utils/dates';
import { UserFacingError } from '../../utils/UserFacingError';
import { getTypeStates, mergeTypePages, selectSourcePoints } from './combineReadings';
import {
  convertSamples,
  convertSeriesPoint,
  convertWorkout,
  HRV_TYPE,
  SAMPLE_TYPES,
  SERIES_TYPES,
  SLEEP_TYPE,
  WORKOUT_TYPE,
} from './healthKitRecords';

const PAGE_SIZE = 1000;
const NO_LIMIT = 0;
// HKAuthorizationRequestStatus.unnecessary: the sheet has been shown for every type.
const REQUEST_UNNECESSARY = 2;
// The library's errors have no code. These are its messages for an anchor that does not decode.
const INVALID_ANCHOR_PATTERN = /Invalid base64 string|Error recreating/;

/** `library` is the @kingstinct/react-native-healthkit module. */
export function createHealthKitSource(library) {
  // Running power needs iOS 16 and cycling power iOS 17.
  const listSeriesTypes = () =>
    Object.keys(SERIES_TYPES).filter((type) => library.isObjectTypeAvailable(type));
  const getAuthorizationTypes = () => ({
    toRead: [...Object.keys(SAMPLE_TYPES), WORKOUT_TYPE, ...listSeriesTypes()],
  });

  async function getPermissionStatus() {
    if (!library.isHealthDataAvailable()) return HEALTH_PERMISSION.unavailable;
    const requestStatus = await library.getRequestStatusForAuthorization(getAuthorizationTypes());
    return requestStatus === REQUEST_UNNECESSARY
      ? HEALTH_PERMISSION.requested
      : HEALTH_PERMISSION.notRequested;
  }

  async function requestPermission() {
    if (library.isHealthDataAvailable()) await library.requestAuthorization(getAuthorizationTypes());
    return getPermissionStatus();
  }

  /** Returns samples, newest first. */
  function querySamples(type, options) {
    if (type === SLEEP_TYPE) return library.queryCategorySamples(type, options);
    const { unit } = SAMPLE_TYPES[type] ?? SERIES_TYPES[type];
    return library.queryQuantitySamples(type, { ...options, unit });
  }

  /** A denied type reads as empty, so the presence of a sample is the only evidence of access. */
  async function listReadableTypes(types, filter) {
    const results = await Promise.all(types.map((type) => querySamples(type, { filter, limit: 1 })));
    return types.filter((_, index) => results[index].length > 0);
  }

  async function queryChanges(type, options) {
    if (type === SLEEP_TYPE) return library.queryCategorySamplesWithAnchor(type, options);
    if (type !== WORKOUT_TYPE) {
      return library.queryQuantitySamplesWithAnchor(type, { ...options, unit: SAMPLE_TYPES[type].unit });
    }
    const { workouts, ...response } = await library.queryWorkoutSamplesWithAnchor(options);
    return { ...response, samples: workouts.map((proxy) => proxy.toJSON()) };
  }

  async function readTypePage(type, filter, anchor) {
    const options = { filter, limit: PAGE_SIZE };
    const { samples, deletedSamples, newAnchor } = await queryChanges(type, { ...options, anchor });
    const hasChanges = samples.length + deletedSamples.length > 0;
    const page = {
      type,
      // The empty reply of a denied type must not move the anchor past samples that a later grant reveals.
      state: hasChanges ? newAnchor : anchor,
      hasMore: hasChanges,
      deletedRecordIds: deletedSamples.map(({ uuid }) => uuid),
    };
    if (type === WORKOUT_TYPE) return { ...page, workouts: samples.flatMap(convertWorkout) };

    // Anchored pages are oldest first, so the first of several also carries the newest samples.
    const newestSamples = !anchor && samples.length >= PAGE_SIZE ? await querySamples(type, options) : [];
    return { ...page, samples: convertSamples(type, [...samples, ...newestSamples]) };
  }

  async function readTypePageOrRestart(type, filter, anchor) {
    try {
      return await readTypePage(type, filter, anchor);
    } catch (error) {
      if (!INVALID_ANCHOR_PATTERN.test(error.message)) throw error;
      return readTypePage(type, filter, undefined);
    }
  }

  async function readSince(date, { cursor = null } = {}) {
    const filter = { date: { startDate: getStartOfDate(date) } };
    const [seriesTypes, recoveryTypes] = await Promise.all([
      listReadableTypes(listSeriesTypes()),
      listReadableTypes([HRV_TYPE, SLEEP_TYPE], filter),
    ]);
    const anchors = getTypeStates(cursor, { workoutType: WORKOUT_TYPE, seriesTypes });
    const typePages = await Promise.all(
      [...Object.keys(SAMPLE_TYPES), WORKOUT_TYPE].map((type) =>
        readTypePageOrRestart(type, filter, anchors[type]),
      ),
    );
    return mergeTypePages(typePages, { seriesTypes, hasRecoveryAccess: recoveryTypes.length > 0 });
  }

  /** Prefers the samples linked to the workout. Many apps link none, so the time range is next. */
  async function readPoints(type, workout, workoutProxy) {
    const date = { startDate: new Date(workout.startAt), endDate: new Date(workout.endAt) };
    const queryPoints = async (filter) =>
      (await querySamples(type, { filter, limit: NO_LIMIT })).map(convertSeriesPoint);

    const linkedPoints = workoutProxy ? await queryPoints({ date, workout: workoutProxy }) : [];
    if (linkedPoints.length > 0) return linkedPoints;
    return selectSourcePoints(await queryPoints({ date }), SERIES_TYPES[type].field, workout.source);
  }

  async function readWorkoutSeries(workout) {
    const [uuid] = workout.key.split(HEALTH_KEY_SEPARATOR);
    const [workoutProxy] = await library.queryWorkoutSamples({ filter: { uuid }, limit: 1 });
    const series = { hr: [], powerW: [], distanceM: [] };
    for (const type of listSeriesTypes()) {
      const { field, sports } = SERIES_TYPES[type];
      if (sports.includes(workout.sport)) series[field] = await readPoints(type, workout, workoutProxy);
    }
    return series;
  }

  /** HealthKit rejects every read while the device is locked, which is not a denial. */
  async function explainReadError(error) {
    if (await library.isProtectedDataAvailableAsync()) throw error;
    throw new UserFacingError('Apple Health can’t be read while your iPhone is locked.', { cause: error });
  }

  return {
    storeName: 'Apple Health',
    getPermissionStatus,
    requestPermission,
    readSince: (date, options) => readSince(date, options).catch(explainReadError),
    readWorkoutSeries: (workout) => readWorkoutSeries(workout).catch(explainReadError),
  };
}
