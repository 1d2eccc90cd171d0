const WINDOW_SEC = 30;

/**
 * Returns the fourth root of the mean fourth power of the 30 s rolling average of `powerW`.
 * Missing samples are skipped, and the mean starts at the first full window: null when there is none.
 */
export function computeNormalizedPower(powerW) {
  const samples = powerW.filter((sample) => sample !== null);
  const windowCount = samples.length - WINDOW_SEC + 1;
  if (windowCount < 1) return null;

  let windowSum = 0;
  let fourthPowerSum = 0;
  for (let index = 0; index < samples.length; index += 1) {
    windowSum += samples[index];
    if (index < WINDOW_SEC - 1) continue;
    const square = windowSum * windowSum;
    fourthPowerSum += square * square;
    windowSum -= samples[index - WINDOW_SEC + 1];
  }
  return Math.sqrt(Math.sqrt(fourthPowerSum / windowCount)) / WINDOW_SEC;
}
