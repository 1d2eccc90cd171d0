// A stand-in for @kingstinct/react-native-healthkit 16.2, with the reply shapes of its Swift source.

export function buildHealthKitSample({
  uuid,
  startAt,
  endAt = startAt,
  source = 'com.apple.health.watch',
  ...fields
}) {
  return {
    uuid,
    startDate: new Date(startAt),
    endDate: new Date(endAt),
    sourceRevision: { source: { name: 'Source', bundleIdentifier: source } },
    metadata: {},
    ...fields,
  };
}

function matchesFilter(sample, { uuid, date, workout } = {}) {
  return (
    (!uuid || sample.uuid === uuid) &&
    (!workout || sample.workoutUuid === workout.uuid) &&
    (!date || (sample.endDate >= date.startDate && (!date.endDate || sample.startDate < date.endDate)))
  );
}

/** Returns `{ library, store }`. Tests change `store` to set the device's state. */
export function createHealthKitLibrary() {
  const changeLog = [];
  const store = {
    isAvailable: true,
    isLocked: false,
    requestStatus: 2,
    deniedTypes: [],
    unsupportedTypes: [],
    addSamples: (type, samples) => changeLog.push(...samples.map((sample) => ({ type, sample }))),
    deleteSample: (type, uuid) => changeLog.push({ type, deleted: { uuid, metadata: {} } }),
  };

  function listChanges(type, filter) {
    if (store.isLocked)
      throw new Error('Error Domain=com.apple.healthkit Code=6 "Protected health data is inaccessible"');
    if (store.deniedTypes.includes(type)) return [];
    return changeLog.filter(
      (change) => change.type === type && (change.deleted || matchesFilter(change.sample, filter)),
    );
  }

  async function querySamples(type, { filter, limit }) {
    const samples = listChanges(type, filter).flatMap((change) => change.sample ?? []);
    return samples.sort((first, second) => second.startDate - first.startDate).slice(0, limit || undefined);
  }

  async function queryWithAnchor(type, { filter, limit, anchor = '0' }) {
    if (!/^\d+$/.test(anchor)) throw new Error(`Invalid base64 string: ${anchor}`);
    const changes = listChanges(type, filter)
      .filter((change) => changeLog.indexOf(change) >= Number(anchor))
      .slice(0, limit);
    return {
      samples: changes.flatMap((change) => change.sample ?? []),
      deletedSamples: changes.flatMap((change) => change.deleted ?? []),
      newAnchor: String(changes.length === limit ? changeLog.indexOf(changes.at(-1)) + 1 : changeLog.length),
    };
  }

  const createProxy = (workout) => ({ uuid: workout.uuid, toJSON: () => workout });
  const library = {
    isHealthDataAvailable: () => store.isAvailable,
    isObjectTypeAvailable: (type) => !store.unsupportedTypes.includes(type),
    isProtectedDataAvailableAsync: async () => !store.isLocked,
    getRequestStatusForAuthorization: async () => store.requestStatus,
    requestAuthorization: jest.fn(async () => {
      store.requestStatus = 2;
      return true;
    }),
    queryQuantitySamples: jest.fn(querySamples),
    queryCategorySamples: querySamples,
    queryWorkoutSamples: async (options) =>
      (await querySamples('HKWorkoutTypeIdentifier', options)).map(createProxy),
    queryQuantitySamplesWithAnchor: jest.fn(queryWithAnchor),
    queryCategorySamplesWithAnchor: queryWithAnchor,
    async queryWorkoutSamplesWithAnchor(options) {
      const { samples, ...response } = await queryWithAnchor('HKWorkoutTypeIdentifier', options);
      return { ...response, workouts: samples.map(createProxy) };
    },
  };
  return { library, store };
}
