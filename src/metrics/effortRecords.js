// A "record" is the best effort of one target among several activities: `{ value, activityId, localDate }`.
// A "history" lists activities, earliest first, as `{ activityId, localDate, weightKg, targets, values }`.

/** An activity is compared with the days before it, up to this many. */
export const RECENT_DAY_COUNT = 90;

/**
 * Returns a Map from each target in `history` to its record; a tie goes to the earliest activity.
 * `measure` is 'watts', 'wattsPerKg' or 'seconds', the only one for which lower is better.
 */
function findRecords(history, measure) {
  const records = new Map();
  const sign = measure === 'seconds' ? -1 : 1;
  for (const { activityId, localDate, weightKg, targets, values } of history) {
    const divisor = measure === 'wattsPerKg' ? weightKg : 1;
    for (let index = 0; index < targets.length; index += 1) {
      const value = values[index] / divisor;
      const record = records.get(targets[index]);
      if (!record || sign * value > sign * record.value) {
        records.set(targets[index], { value, activityId, localDate });
      }
    }
  }
  return records;
}

/** Returns `{ target, current, reference }` for each target of either history, ascending. A record can be null. */
export function compareRecords(currentHistory, referenceHistory, measure) {
  const currentRecords = findRecords(currentHistory, measure);
  const referenceRecords = findRecords(referenceHistory, measure);
  return [...new Set([...currentRecords.keys(), ...referenceRecords.keys()])]
    .sort((first, second) => first - second)
    .map((target) => ({
      target,
      current: currentRecords.get(target) ?? null,
      reference: referenceRecords.get(target) ?? null,
    }));
}

/** Compares whole watts or seconds, as they are displayed. Without both records nothing is beaten. */
function beatsRecord(record, previousRecord, measure) {
  if (!record || !previousRecord) return false;
  const change = Math.round(record.value) - Math.round(previousRecord.value);
  return measure === 'seconds' ? change < 0 : change > 0;
}

/**
 * Adds `newBest` to each row of `comparison`: 'allTime' when `current` beats all of `earlierHistory`,
 * 'recent' when it beats only `reference`, else null. The first effort of a target is not a new best.
 */
export function markNewBests(comparison, earlierHistory, measure) {
  const earlierRecords = findRecords(earlierHistory, measure);
  return comparison.map((row) => {
    if (beatsRecord(row.current, earlierRecords.get(row.target), measure))
      return { ...row, newBest: 'allTime' };
    return { ...row, newBest: beatsRecord(row.current, row.reference, measure) ? 'recent' : null };
  });
}
