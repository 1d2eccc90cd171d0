export const MS_PER_SEC = 1000;
export const SEC_PER_MIN = 60;
export const MIN_PER_HOUR = 60;
export const SEC_PER_HOUR = 3600;
export const MS_PER_MIN = 60_000;
export const DAYS_PER_WEEK = 7;

/** The first valid activity date, and the `effectiveFrom` of a threshold that applies from the start. */
export const EARLIEST_DATE = '2000-01-01';
export const LATEST_DATE = '9999-12-31';
