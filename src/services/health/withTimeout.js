import { UserFacingError } from '../../utils/UserFacingError';

export const READ_TIMEOUT_MS = 15_000;

/** Settles like `read`, or rejects after `timeoutMs`. The native call continues, and its result is unused. */
export function withTimeout(read, storeName, timeoutMs = READ_TIMEOUT_MS) {
  let timerId;
  const timeout = new Promise((_, reject) => {
    const message = `${storeName} took too long to answer. Your saved data is unchanged.`;
    timerId = setTimeout(() => reject(new UserFacingError(message)), timeoutMs);
  });
  return Promise.race([read, timeout]).finally(() => clearTimeout(timerId));
}
