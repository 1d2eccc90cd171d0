/** The results of `HealthSource.getPermissionStatus()`. */
export const HEALTH_PERMISSION = Object.freeze({
  notRequested: 'notRequested',
  /** At least one type is readable. */
  granted: 'granted',
  /** HealthKit showed its permission sheet. It never reveals the answer for read access. */
  requested: 'requested',
  denied: 'denied',
  /** The device has no health store, or the store needs an update. */
  unavailable: 'unavailable',
});

/** Joins a record ID and an index in the key of a part of a record: a sleep interval or a workout leg. */
export const HEALTH_KEY_SEPARATOR = '#';
