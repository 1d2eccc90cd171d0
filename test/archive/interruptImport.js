import { importBytes } from './importFixtures';

/**
 * Starts importing `bytesByName` and suspends it forever before FIT file number `fileNumber` is parsed,
 * which leaves the database and the temporary files as a killed process does.
 */
export async function interruptImport(context, bytesByName, fileNumber) {
  const readers = [];
  async function openReader(uri) {
    readers.push(await context.fileAccess.openReader(uri));
    return readers.at(-1);
  }

  await new Promise((resolve) => {
    let hashCount = 0;
    function computeSha256(bytes) {
      hashCount += 1;
      if (hashCount < fileNumber) return context.hash.computeSha256(bytes);
      resolve();
      return new Promise(() => {});
    }
    const fileAccess = { ...context.fileAccess, openReader };
    importBytes({ ...context, fileAccess, hash: { computeSha256 } }, bytesByName);
  });
  // The operating system closes the files of a killed process.
  await Promise.all(readers.map((reader) => reader.close()));
}
