// Builders of valid domain objects. A test overrides only the fields that it is about.

export function buildProfile(overrides) {
  return {
    sports: ['ride'],
    weightKg: 70,
    restingHr: 50,
    maxHr: 190,
    units: 'metric',
    startingWeeklyHours: null,
    ...overrides,
  };
}

export function buildThreshold(overrides) {
  return {
    ftpW: 250,
    thresholdHr: 170,
    runThresholdPaceSecPerKm: null,
    runFtpW: null,
    swimThresholdPaceSecPer100m: null,
    ...overrides,
  };
}

/** Builds a plain activity: by default a manual one-hour ride on the day before TEST_NOW, with no measures. */
export function buildActivity(overrides) {
  const movingSec = overrides?.movingSec ?? overrides?.stream?.tSec.length ?? 3600;
  return {
    source: 'manual',
    externalKey: null,
    sport: 'ride',
    isIndoor: false,
    startAt: new Date(2027, 0, 11, 10).toISOString(),
    durationSec: movingSec,
    movingSec,
    distanceM: null,
    avgHr: null,
    maxHr: null,
    avgPowerW: null,
    normPowerW: null,
    rpe: null,
    notes: '',
    recordedFtpW: null,
    laps: [],
    stream: null,
    ...overrides,
  };
}

/** Builds a stream without pauses. Each of `columns` is a constant or a function of the second. */
export function buildTestStream(durationSec, columns) {
  const tSec = Array.from({ length: durationSec }, (_, second) => second);
  const stream = { tSec, hr: null, powerW: null, speedMps: null, altM: null, distanceM: null };
  for (const [name, value] of Object.entries(columns)) {
    stream[name] = tSec.map((second) => (typeof value === 'function' ? value(second) : value));
  }
  return stream;
}
