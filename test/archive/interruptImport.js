import { importBytes } from './importFixtures';

/**
 * Starts importing `bytesByName` and suspends it forever before FIT file number `fileNumber` is parsed,
 * which leaves the database and the temporary files as a killed process does.
 */
export function interruptImport(context, bytesByName, fileNumber) {
  return new Promise((resolve) => {
    let hashCount = 0;
    function computeSha256(bytes) {
      hashCount += 1;
      if (hashCount < fileNumber) return context.hash.computeSha256(bytes);
      resolve();
      return new Promise(() => {});
    }
    importBytes({ ...context, hash: { computeSha256 } }, bytesByName);
  });
}
