// Training histories and nights for Today. "Today" is Tuesday 12 January 2027 in Jest and in the browser.

/** Returns the overrides of a one-hour ride at `avgPowerW`. At FTP 250, 250 W is 100 TSS and 175 W is 49. */
export function buildRide(daysAgo, avgPowerW = 250) {
  return { startAt: new Date(2027, 0, 12 - daysAgo, 5).toISOString(), avgPowerW };
}

/** Returns a ride on each of the `dayCount` days before today. */
export function buildDailyRides(dayCount, avgPowerW) {
  return Array.from({ length: dayCount }, (_, index) => buildRide(dayCount - index, avgPowerW));
}

/** Returns the health samples of consecutive `nights`, each `{ hrvMs, sleepMin }`. The last one ends today. */
export function buildNightSamples(nights) {
  return nights.flatMap(({ hrvMs, sleepMin }, index) => {
    const getInstant = (minute) => new Date(2027, 0, 13 - nights.length + index, 0, minute).toISOString();
    const buildSample = (metric, startMin, value) => ({
      key: `${metric}-${getInstant(0)}`,
      metric,
      startAt: getInstant(startMin),
      endAt: getInstant(360),
      value,
      source: 'com.example.watch',
    });
    return [buildSample('sleep', 360 - sleepMin, null), buildSample('hrvSdnn', 360, hrvMs)];
  });
}

/** Returns the samples of three nights of 8 h with an HRV of 60 ms, followed by `lastNight`. */
export function buildCalibratedSamples(lastNight) {
  return buildNightSamples([...Array(3).fill({ hrvMs: 60, sleepMin: 480 }), lastNight]);
}

export const READY_NIGHT = { hrvMs: 64, sleepMin: 480 };
export const REST_NIGHT = { hrvMs: 40, sleepMin: 120 };
