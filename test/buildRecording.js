import { buildTestStream } from './builders';

/**
 * Returns the overrides of buildActivity for a FIT activity that starts at 10:00 on `date` and has a stream
 * of `columns` (see buildTestStream). A constant `speedMps` also yields the distance.
 */
export function buildRecording(columns, { date = '2027-01-11', movingSec = 3600, ...overrides } = {}) {
  const hasDistance = typeof columns.speedMps === 'number';
  const distanceColumn = hasDistance && { distanceM: (second) => Math.round(second * columns.speedMps) };
  return {
    source: 'fit',
    externalKey: `${overrides.sport}:${date}`,
    startAt: new Date(`${date}T10:00:00`).toISOString(),
    distanceM: hasDistance ? movingSec * columns.speedMps : null,
    stream: buildTestStream(movingSec, { ...distanceColumn, ...columns }),
    ...overrides,
  };
}

/** Returns `lapCount` equal laps. */
export function buildLaps(lapCount, overrides) {
  const lap = { movingSec: 300, distanceM: 2500, avgHr: 140, avgPowerW: 200, ...overrides };
  return Array.from({ length: lapCount }, () => lap);
}
