// The HealthSource for Android. docs/health-store.md defines the interface.
import { subHours } from 'date-fns';
import { HEALTH_PERMISSION } from '../../constants/health';
import { getStartOfDate } from '../../utils/dates';
import { getTypeStates, mergeTypePages, selectSourcePoints } from './combineReadings';
import {
  convertExerciseSession,
  RECOVERY_TYPES,
  SAMPLE_CONVERTERS,
  SERIES_TYPES,
  WORKOUT_TYPE,
} from './healthConnectRecords';

const SDK_AVAILABLE = 3;
const PAGE_SIZE = 1000;
// A time range matches a record by its start, and a series record can start before the workout.
const SERIES_LOOKBACK_HOURS = 2;
const SYNCED_TYPES = [...Object.keys(SAMPLE_CONVERTERS), WORKOUT_TYPE];
const RECORD_TYPES = [...SYNCED_TYPES, ...Object.keys(SERIES_TYPES)];
// Without this permission, reads stop 30 days before the first grant. It is never reported as granted.
const HISTORY_PERMISSION = 'ReadHealthDataHistory';

function convertRecords(type, records) {
  if (type === WORKOUT_TYPE) return { type, workouts: records.map(convertExerciseSession) };
  return { type, samples: records.flatMap(SAMPLE_CONVERTERS[type]) };
}

/** `library` is the react-native-health-connect module. */
export function createHealthConnectSource(library) {
  async function connectClient() {
    return (await library.getSdkStatus()) === SDK_AVAILABLE && library.initialize();
  }

  async function listGrantedTypes() {
    const permissions = await library.getGrantedPermissions();
    return RECORD_TYPES.filter((type) =>
      permissions.some(({ accessType, recordType }) => accessType === 'read' && recordType === type),
    );
  }

  /** Health Connect reports "never asked" and "denied" alike. The sync service tells them apart. */
  async function getPermissionStatus() {
    if (!(await connectClient())) return HEALTH_PERMISSION.unavailable;
    return (await listGrantedTypes()).length > 0 ? HEALTH_PERMISSION.granted : HEALTH_PERMISSION.notRequested;
  }

  async function requestPermission() {
    if (!(await connectClient())) return HEALTH_PERMISSION.unavailable;
    await library.requestPermission(
      [...RECORD_TYPES, HISTORY_PERMISSION].map((recordType) => ({ accessType: 'read', recordType })),
    );
    return (await listGrantedTypes()).length > 0 ? HEALTH_PERMISSION.granted : HEALTH_PERMISSION.denied;
  }

  /** Reads one page of existing records, newest first. Every page must repeat the same `startTime`. */
  async function readHistoryPage(type, { changesToken, startTime, pageToken }) {
    const response = await library.readRecords(type, {
      timeRangeFilter: { operator: 'after', startTime },
      ascendingOrder: false,
      pageSize: PAGE_SIZE,
      pageToken,
    });
    // The last page's token is null, or '' on Android 13 and older.
    const hasMore = Boolean(response.pageToken);
    const state = hasMore ? { changesToken, startTime, pageToken: response.pageToken } : { changesToken };
    return { ...convertRecords(type, response.records), state, hasMore };
  }

  /** Takes the changes token first, so that a record written during the history read is not missed. */
  async function readFirstPage(type, date) {
    const { nextChangesToken } = await library.getChanges({ recordTypes: [type] });
    return readHistoryPage(type, {
      changesToken: nextChangesToken,
      startTime: getStartOfDate(date).toISOString(),
    });
  }

  async function readChangesPage(type, date, changesToken) {
    const changes = await library.getChanges({ changesToken });
    if (changes.changesTokenExpired) return readFirstPage(type, date);

    const deletedIds = changes.deletionChanges.map(({ recordId }) => recordId);
    const records = changes.upsertionChanges
      .map(({ record }) => record)
      .filter(({ metadata }) => !deletedIds.includes(metadata.id));
    // An edited sleep session can have fewer intervals than before, so its stored samples are removed first.
    const editedIds = type === WORKOUT_TYPE ? [] : records.map(({ metadata }) => metadata.id);
    return {
      ...convertRecords(type, records),
      deletedRecordIds: [...deletedIds, ...editedIds],
      state: { changesToken: changes.nextChangesToken },
      hasMore: changes.hasMore,
    };
  }

  async function readTypePage(type, date, state) {
    if (!state) return readFirstPage(type, date);
    try {
      return await (state.pageToken
        ? readHistoryPage(type, state)
        : readChangesPage(type, date, state.changesToken));
    } catch (error) {
      if (error.code !== 'ARGUMENT_VALIDATION_ERROR') throw error;
      // The stored token was rejected. The next sync starts this type again; doing so now could loop.
      return { type, state: undefined, hasMore: false };
    }
  }

  async function readSince(date, { cursor = null } = {}) {
    const grantedTypes = await listGrantedTypes();
    const listGranted = (types) => types.filter((type) => grantedTypes.includes(type));
    const seriesTypes = listGranted(Object.keys(SERIES_TYPES));
    const states = getTypeStates(cursor, { workoutType: WORKOUT_TYPE, seriesTypes });
    const typePages = await Promise.all(
      listGranted(SYNCED_TYPES).map((type) => readTypePage(type, date, states[type])),
    );
    return mergeTypePages(typePages, {
      seriesTypes,
      hasRecoveryAccess: listGranted(RECOVERY_TYPES).length > 0,
    });
  }

  async function readPoints(type, { startAt, endAt, source }) {
    const { field, convertRecord } = SERIES_TYPES[type];
    const startTime = subHours(new Date(startAt), SERIES_LOOKBACK_HOURS).toISOString();
    const timeRangeFilter = { operator: 'between', startTime, endTime: endAt };
    const records = [];
    let pageToken;
    do {
      const response = await library.readRecords(type, { timeRangeFilter, pageSize: PAGE_SIZE, pageToken });
      records.push(...response.records);
      pageToken = response.pageToken;
    } while (pageToken);

    const [startMs, endMs] = [Date.parse(startAt), Date.parse(endAt)];
    const points = records
      .flatMap(convertRecord)
      .filter((point) => point.endMs >= startMs && point.startMs < endMs);
    return selectSourcePoints(points, field, source);
  }

  async function readWorkoutSeries(workout) {
    const series = { hr: [], powerW: [], distanceM: [] };
    for (const type of await listGrantedTypes()) {
      if (type in SERIES_TYPES) series[SERIES_TYPES[type].field] = await readPoints(type, workout);
    }
    return series;
  }

  return {
    storeName: 'Health Connect',
    getPermissionStatus,
    requestPermission,
    readSince,
    readWorkoutSeries,
  };
}
