import { MAX_ARCHIVE_ENTRY_COUNT, MAX_FIT_FILE_BYTES } from '../../../constants/limits';
import { ArchiveLimitError, IMPORT_ERROR_MESSAGES } from '../importErrors';

// FIT files compress about threefold, and a decompression bomb about a thousandfold at each level.
const MAX_EXPANSION_RATIO = 100;
// Leaves room for one gzip file to reach the size limit, which has its own message.
const BASE_EXPANSION_BYTES = 1.2 * MAX_FIT_FILE_BYTES;

/**
 * Tracks the entries and decompressed bytes that a picked file of `fileSize` bytes may still produce.
 * The ratio limits the whole file and also each run of entries, so a large bomb is refused at its start.
 */
export function createArchiveBudget(fileSize) {
  let remainingBytes = BASE_EXPANSION_BYTES + MAX_EXPANSION_RATIO * fileSize;
  let entryAllowanceBytes = BASE_EXPANSION_BYTES;
  let remainingEntryCount = MAX_ARCHIVE_ENTRY_COUNT;

  function assertBytesAvailable(byteCount) {
    if (byteCount > Math.min(remainingBytes, entryAllowanceBytes)) {
      throw new ArchiveLimitError(IMPORT_ERROR_MESSAGES.expandsTooMuch);
    }
  }

  return {
    assertBytesAvailable,
    getRemainingEntryCount: () => remainingEntryCount,
    consumeEntries(entryCount) {
      remainingEntryCount -= entryCount;
    },
    startEntry(compressedSize) {
      entryAllowanceBytes =
        Math.min(entryAllowanceBytes, BASE_EXPANSION_BYTES) + MAX_EXPANSION_RATIO * compressedSize;
    },
    consumeBytes(byteCount) {
      assertBytesAvailable(byteCount);
      remainingBytes -= byteCount;
      entryAllowanceBytes -= byteCount;
    },
  };
}
