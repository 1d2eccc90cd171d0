import { FIT_ERROR_MESSAGES } from '../../fit/errorMessages';
import { UserFacingError } from '../../utils/UserFacingError';

export const IMPORT_ERROR_MESSAGES = {
  ...FIT_ERROR_MESSAGES,
  tooLarge: 'File is larger than 50 MB',
  cannotOpen: 'Could not open file. Check that it’s downloaded and that your phone has free storage',
  damagedArchive: 'Archive is damaged or incomplete. Try downloading it again',
  emptyArchive: 'No FIT activities found in this archive',
  encrypted: 'File is protected by a password',
  unsupportedCompression: 'File uses an unsupported type of compression',
  tooManyEntries: 'Archive holds more than 200,000 files',
  nestedTooDeeply: 'Archive is nested more than two levels deep',
  expandsTooMuch: 'Archive unpacks to far more data than an export holds',
  cannotUnpack: 'Could not unpack this archive. Check that your phone has free storage',
  interrupted: 'Import was interrupted',
};

/** A limit of the whole picked file was exceeded, so its remaining entries are not read. */
export class ArchiveLimitError extends UserFacingError {}

/** Unwinds the readers after the athlete has stopped the import. */
export class ImportStoppedError extends Error {}

/** Resolves `task()`, and replaces a rejection with a UserFacingError that has `message`. */
export async function runWithErrorMessage(message, task) {
  try {
    return await task();
  } catch (error) {
    throw new UserFacingError(message, { cause: error });
  }
}
