// Turns a picked FIT, gzip or ZIP file into a sequence of items, one file in memory at a time.
// A "source" is `{ path, size, share, readChunks() }`: `size` is the declared size, `share` is the
// source's estimated part of the picked file's work, and each call of `readChunks` starts from offset 0.
import { Gunzip } from 'fflate';
import { MAX_ARCHIVE_NESTING_DEPTH, MAX_FIT_FILE_BYTES } from '../../constants/limits';
import { isActivityFitFile, isFitFile, isSinglePartFile } from '../../fit/fileStructure';
import { getUserMessage, UserFacingError } from '../../utils/UserFacingError';
import { decompressChunks, readAllBytes, readChunks, readLeadingBytes } from './archive/chunks';
import { createArchiveBudget } from './archive/createArchiveBudget';
import { getFileName, isFitPath, isXmlActivityPath, isZipPath } from './archive/entryPaths';
import { isZipFile, listZipEntries } from './archive/zipDirectory';
import { readEntryChunks } from './archive/zipEntry';
import {
  ArchiveLimitError,
  IMPORT_ERROR_MESSAGES,
  ImportStoppedError,
  runWithErrorMessage,
} from './importErrors';

const SIGNATURE_BYTES = 12;
// Skipping an entry costs about as much as importing this many compressed bytes.
const ENTRY_BASE_COST = 500;

function isGzipFile(bytes) {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}

function estimateEntryCost({ path, compressedSize }) {
  return ENTRY_BASE_COST + (isFitPath(path) || isZipPath(path) ? compressedSize : 0);
}

function buildFailedItem(error, { path, share }) {
  if (error instanceof ImportStoppedError) throw error;
  const message = getUserMessage(error, IMPORT_ERROR_MESSAGES.unreadable);
  return { fileName: getFileName(path), share, status: 'failed', error: message };
}

/** Passes `chunks` on, within the budget and with a checkpoint for each. */
async function* meterChunks({ budget, passCheckpoint }, chunks) {
  for await (const chunk of chunks) {
    budget.consumeBytes(chunk.length);
    await passCheckpoint();
    yield chunk;
  }
}

/** Resolves the bytes of a FIT or gzipped FIT `source`, or null when it holds something else. */
async function readFitBytes(scope, source, leadingBytes) {
  const isGzip = isGzipFile(leadingBytes);
  const readContent = () =>
    isGzip ? meterChunks(scope, decompressChunks(source.readChunks(), Gunzip)) : source.readChunks();
  if (!isFitFile(isGzip ? await readLeadingBytes(readContent(), SIGNATURE_BYTES) : leadingBytes)) return null;
  if (source.size > MAX_FIT_FILE_BYTES) throw new UserFacingError(IMPORT_ERROR_MESSAGES.tooLarge);
  scope.budget.assertBytesAvailable(source.size);
  return readAllBytes(readContent());
}

/** Resolves the bytes of the archive entry `source` when it is a FIT activity, and null to skip it. */
async function readActivityBytes(scope, source, leadingBytes) {
  // Most entries of a Garmin export are monitoring files, which this skips without inflating them.
  if (isSinglePartFile(leadingBytes, source.size) && !isActivityFitFile(leadingBytes)) return null;
  const bytes = await readFitBytes(scope, source, leadingBytes);
  if (bytes) return isActivityFitFile(bytes) ? bytes : null;
  // An entry that was meant to be imported must not disappear among the skipped photos.
  if (isFitPath(source.path)) throw new UserFacingError(IMPORT_ERROR_MESSAGES.notFit);
  if (isZipPath(source.path)) throw new UserFacingError(IMPORT_ERROR_MESSAGES.damagedArchive);
  return null;
}

async function writeChunks(file, chunks) {
  try {
    for await (const chunk of chunks) {
      await runWithErrorMessage(IMPORT_ERROR_MESSAGES.cannotUnpack, () => file.append(chunk));
    }
  } finally {
    await file.close();
  }
}

/** Random access needs a file, so a nested archive is extracted to a temporary one with a fixed name. */
async function* readNestedArchive(scope, source, depth) {
  const { fileAccess, budget } = scope;
  if (depth > MAX_ARCHIVE_NESTING_DEPTH) throw new UserFacingError(IMPORT_ERROR_MESSAGES.nestedTooDeeply);
  budget.assertBytesAvailable(source.size);
  const file = await runWithErrorMessage(IMPORT_ERROR_MESSAGES.cannotUnpack, () =>
    fileAccess.createTemporaryFile('nested.zip'),
  );
  let reader = null;
  try {
    await writeChunks(file, source.readChunks());
    reader = await fileAccess.openReader(file.uri);
    yield* readArchive(scope, reader, source.share, depth);
  } finally {
    await reader?.close();
    await fileAccess.releaseFile(file.uri);
  }
}

async function* readEntry(scope, source, depth) {
  const { path, share } = source;
  const fileName = getFileName(path);
  scope.onFileStart(fileName);
  await scope.passCheckpoint();
  try {
    const leadingBytes = await readLeadingBytes(source.readChunks(), SIGNATURE_BYTES);
    if (isZipFile(leadingBytes)) return yield* readNestedArchive(scope, source, depth + 1);
    const bytes = await readActivityBytes(scope, source, leadingBytes);
    if (bytes) yield { fileName, share, bytes };
    else yield { fileName, share, status: 'skipped', isXmlActivity: isXmlActivityPath(path) };
  } catch (error) {
    if (error instanceof ArchiveLimitError) throw error;
    yield buildFailedItem(error, source);
  }
}

async function* readArchive(scope, reader, archiveShare, depth) {
  const { budget, passCheckpoint } = scope;
  const maxEntryCount = budget.getRemainingEntryCount();
  const entries = await listZipEntries(reader, { maxEntryCount, passCheckpoint });
  budget.consumeEntries(entries.length);
  scope.onArchiveOpen(entries.length);
  const totalCost = entries.reduce((total, entry) => total + estimateEntryCost(entry), 0);
  for (const entry of entries) {
    budget.startEntry(entry.compressedSize);
    const source = {
      path: entry.path,
      size: entry.size,
      share: (archiveShare * estimateEntryCost(entry)) / totalCost,
      readChunks: () => meterChunks(scope, readEntryChunks(reader, entry)),
    };
    yield* readEntry(scope, source, depth);
  }
}

async function* readOpenFile(scope, reader, fileName) {
  const source = { size: reader.size, readChunks: () => readChunks(reader, 0, reader.size) };
  const leadingBytes = await reader.readRange(0, SIGNATURE_BYTES);
  if (isZipFile(leadingBytes)) return yield* readArchive(scope, reader, 1, 0);
  if (reader.size > MAX_FIT_FILE_BYTES) throw new UserFacingError(IMPORT_ERROR_MESSAGES.tooLarge);
  const bytes = await readFitBytes(scope, source, leadingBytes);
  if (bytes === null) throw new UserFacingError(IMPORT_ERROR_MESSAGES.notFit);
  yield { fileName, share: 1, bytes };
}

/**
 * Yields a `{ fileName, share }` for each file in the picked `{ uri, name, size }`, with one of:
 * `bytes` of a FIT file; `status` 'skipped' and `isXmlActivity`; `status` 'failed' and `error`.
 * `listener` is `{ onFileStart(fileName), onArchiveOpen(entryCount), passCheckpoint() }`. The only error
 * that propagates is an ImportStoppedError from `passCheckpoint`.
 */
export async function* readPickedFile(fileAccess, { uri, name, size }, listener) {
  let reader = null;
  try {
    // Opening a file on Android copies it first.
    if (isFitPath(name) && size > MAX_FIT_FILE_BYTES)
      throw new UserFacingError(IMPORT_ERROR_MESSAGES.tooLarge);
    reader = await runWithErrorMessage(IMPORT_ERROR_MESSAGES.cannotOpen, () => fileAccess.openReader(uri));
    yield* readOpenFile({ ...listener, fileAccess, budget: createArchiveBudget(reader.size) }, reader, name);
  } catch (error) {
    yield buildFailedItem(error, { path: name, share: 0 });
  } finally {
    await reader?.close();
  }
}
