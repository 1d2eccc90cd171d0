import { MAX_ARCHIVE_ENTRY_COUNT, MAX_FIT_FILE_BYTES } from '../../../constants/limits';
import { ArchiveLimitError, IMPORT_ERROR_MESSAGES } from '../importErrors';

// FIT files compress about threefold, and a decompression bomb about a thousandfold at each level.
const MAX_EXPANSION_RATIO = 100;
const BASE_EXPANSION_BYTES = 3 * MAX_FIT_FILE_BYTES;

/** Tracks the entries and decompressed bytes that a picked file of `fileSize` bytes may still produce. */
export function createArchiveBudget(fileSize) {
  let remainingBytes = BASE_EXPANSION_BYTES + MAX_EXPANSION_RATIO * fileSize;
  let remainingEntryCount = MAX_ARCHIVE_ENTRY_COUNT;

  function assertBytesAvailable(byteCount) {
    if (byteCount > remainingBytes) throw new ArchiveLimitError(IMPORT_ERROR_MESSAGES.expandsTooMuch);
  }

  return {
    assertBytesAvailable,
    getRemainingEntryCount: () => remainingEntryCount,
    consumeEntries(entryCount) {
      remainingEntryCount -= entryCount;
    },
    consumeBytes(byteCount) {
      assertBytesAvailable(byteCount);
      remainingBytes -= byteCount;
    },
  };
}
