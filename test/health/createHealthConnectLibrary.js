// A stand-in for react-native-health-connect 4.1, with the reply shapes of its Kotlin source.

export function buildHealthConnectRecord({ id, source = 'com.example.watch', ...fields }) {
  return { metadata: { id, dataOrigin: source }, ...fields };
}

const createNativeError = (code) => Object.assign(new Error(code), { code });
const getStartMs = (record) => Date.parse(record.time ?? record.startTime);

/** Returns `{ library, store }`. Tests change `store` to set the device's state. */
export function createHealthConnectLibrary() {
  const changeLog = [];
  let isInitialized = false;
  const store = {
    sdkStatus: 3,
    grantedTypes: [],
    /** What the athlete allows in the permission dialog. */
    acceptedTypes: [],
    lastPageToken: null,
    areTokensExpired: false,
    addRecords: (type, records) =>
      changeLog.push(...records.map((record) => ({ type, id: record.metadata.id, record }))),
    deleteRecord: (type, id) => changeLog.push({ type, id }),
  };

  function assertReadable(type) {
    if (!store.grantedTypes.includes(type)) throw createNativeError('PERMISSION_ERROR');
  }

  async function getGrantedPermissions() {
    if (!isInitialized) throw createNativeError('CLIENT_NOT_INITIALIZED');
    return store.grantedTypes.map((recordType) => ({ accessType: 'read', recordType }));
  }

  async function readRecords(type, { timeRangeFilter, ascendingOrder = true, pageSize, pageToken = '0' }) {
    assertReadable(type);
    if (!/^\d+$/.test(pageToken)) throw createNativeError('ARGUMENT_VALIDATION_ERROR');
    const startMs = Date.parse(timeRangeFilter.startTime);
    const endMs = timeRangeFilter.operator === 'after' ? Infinity : Date.parse(timeRangeFilter.endTime);
    const recordsById = new Map(
      changeLog.filter((change) => change.type === type).map(({ id, record }) => [id, record]),
    );
    const records = [...recordsById.values()]
      .filter((record) => record && getStartMs(record) >= startMs && getStartMs(record) < endMs)
      .sort((first, second) => (getStartMs(first) - getStartMs(second)) * (ascendingOrder ? 1 : -1));
    const endIndex = Number(pageToken) + pageSize;
    return {
      records: records.slice(Number(pageToken), endIndex),
      pageToken: endIndex < records.length ? String(endIndex) : store.lastPageToken,
    };
  }

  async function getChanges({ recordTypes, changesToken }) {
    const [type, index] = changesToken ? changesToken.split('@') : [recordTypes[0], changeLog.length];
    assertReadable(type);
    const changesTokenExpired = Boolean(changesToken) && store.areTokensExpired;
    const endIndex = Math.min(Number(index) + 1000, changeLog.length);
    const changes = changeLog
      .slice(Number(index), endIndex)
      .filter((change) => change.type === type && !changesTokenExpired);
    return {
      upsertionChanges: changes.filter(({ record }) => record).map(({ record }) => ({ record })),
      deletionChanges: changes.filter(({ record }) => !record).map(({ id }) => ({ recordId: id })),
      nextChangesToken: changesTokenExpired ? '' : `${type}@${endIndex}`,
      hasMore: endIndex < changeLog.length,
      changesTokenExpired,
    };
  }

  const library = {
    getSdkStatus: async () => store.sdkStatus,
    async initialize() {
      if (store.sdkStatus !== 3) throw createNativeError('SERVICE_UNAVAILABLE');
      isInitialized = true;
      return true;
    },
    requestPermission: jest.fn(() => {
      store.grantedTypes = store.acceptedTypes;
      return getGrantedPermissions();
    }),
    getGrantedPermissions,
    readRecords: jest.fn(readRecords),
    getChanges,
  };
  return { library, store };
}
