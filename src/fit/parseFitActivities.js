import FitParser from 'fit-file-parser';
import { SEC_PER_HOUR } from '../constants/time';
import { UserFacingError } from '../utils/UserFacingError';
import { exceedsDecodingLimits } from './decodingLimits';
import { FIT_ERROR_MESSAGES } from './errorMessages';
import { isFitFile } from './fileStructure';
import { convertSession } from './sessionActivity';
import { listSessions } from './sessionRanges';
import { decodeStrapHeartRate } from './strapHeartRate';

// Sparse records expand to one sample per second, so the streams of one file have their own limit.
const MAX_FILE_SAMPLE_COUNT = 100 * SEC_PER_HOUR;

async function decodeParts(bytes) {
  if (!isFitFile(bytes)) throw new UserFacingError(FIT_ERROR_MESSAGES.notFit);
  if (exceedsDecodingLimits(bytes)) throw new UserFacingError(FIT_ERROR_MESSAGES.tooMuchData);
  try {
    // `force: false` enables the CRC checks.
    return await new FitParser({ force: false }).parseFilesAsync(bytes);
  } catch (error) {
    throw new UserFacingError(FIT_ERROR_MESSAGES.unreadable, { cause: error });
  }
}

/**
 * Resolves one plain activity per session of `bytes` (a Uint8Array), in start order. Transitions and
 * invalid sessions are skipped; when none remains, rejects with the UserFacingError of the first.
 */
export async function parseFitActivities(bytes, { fileHash, now }) {
  const parts = await decodeParts(bytes);
  const strapHrBySecond = decodeStrapHeartRate(parts.flatMap((part) => part.messages.hr ?? []));
  const activities = [];
  let firstError = null;
  let sampleCount = 0;
  for (const [sessionIndex, entry] of listSessions(parts).entries()) {
    if (entry.session.sport === 'transition') continue;
    try {
      const activity = convertSession(entry, { strapHrBySecond, now });
      activities.push({
        ...activity,
        externalKey: activities.length === 0 ? fileHash : `${fileHash}:${sessionIndex}`,
      });
      sampleCount += activity.stream?.tSec.length ?? 0;
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      firstError ??= error;
    }
    if (sampleCount > MAX_FILE_SAMPLE_COUNT) throw new UserFacingError(FIT_ERROR_MESSAGES.tooMuchData);
  }
  if (activities.length === 0) throw firstError ?? new UserFacingError(FIT_ERROR_MESSAGES.noActivity);
  return activities;
}
