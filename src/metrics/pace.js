// Pace is the inverse of speed, so a stop sends it to infinity and would flatten the rest of a chart.
const MIN_MOVING_SPEEDS_MPS = { run: 0.5, swim: 0.2 };
const SLOW_QUANTILE = 0.05;
const SLOW_MARGIN = 1.15;
const MAX_QUANTILE_SAMPLE_COUNT = 500;

/** Returns `speedMps`, or null when it is missing or so low that the athlete has stopped. */
export function excludeStop(speedMps, sport) {
  return speedMps >= MIN_MOVING_SPEEDS_MPS[sport] ? speedMps : null;
}

/**
 * Returns the pace to plot for each of `speedsMps`, in seconds per `distanceM`. A stop is null, and no
 * pace is more than 15% slower than the pace that 95% of the moving samples reach.
 */
export function computePlottedPaces(speedsMps, sport, distanceM) {
  const movingSpeeds = speedsMps.map((speedMps) => excludeStop(speedMps, sport));
  const presentSpeeds = movingSpeeds.filter((speedMps) => speedMps !== null);
  const stride = Math.ceil(presentSpeeds.length / MAX_QUANTILE_SAMPLE_COUNT);
  const sortedSpeeds = presentSpeeds
    .filter((_, index) => index % stride === 0)
    .sort((first, second) => first - second);
  const slowestSpeed = sortedSpeeds[Math.floor(sortedSpeeds.length * SLOW_QUANTILE)] / SLOW_MARGIN;
  return movingSpeeds.map((speedMps) =>
    speedMps === null ? null : distanceM / Math.max(speedMps, slowestSpeed),
  );
}
