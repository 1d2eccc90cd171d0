// File content travels as an async iterable of Uint8Array chunks, so that no archive is held in memory.
import { FlateErrorCode } from 'fflate';
import { MAX_FIT_FILE_BYTES } from '../../../constants/limits';
import { UserFacingError } from '../../../utils/UserFacingError';
import { IMPORT_ERROR_MESSAGES } from '../importErrors';

// The first read is small because most entries of an export are skipped after their signature.
const FIRST_READ_BYTES = 512;
const READ_BYTES = 512 * 1024;
// DEFLATE expands at most 1,032-fold, so one push produces at most about 8 MB.
const PUSH_BYTES = 8 * 1024;
// fflate buffers input that produces no output. The largest stored block is 64 KB.
const MAX_INPUT_BYTES_WITHOUT_OUTPUT = 256 * 1024;

/** Yields `length` bytes of `reader` from `offset`. Throws when the file ends earlier. */
export async function* readChunks(reader, offset, length) {
  const endOffset = offset + length;
  for (let position = offset; position < endOffset;) {
    const readLength = Math.min(position === offset ? FIRST_READ_BYTES : READ_BYTES, endOffset - position);
    const chunk = await reader.readRange(position, readLength);
    if (chunk.length === 0) throw new Error(`File ends at ${position}, expected ${endOffset} bytes`);
    position += chunk.length;
    yield chunk;
  }
}

/** Returns true when `input` reaches bytes that follow the last gzip member, which gzip itself ignores. */
function pushUntilTrailingBytes(decompressor, input) {
  try {
    decompressor.push(input);
    return false;
  } catch (error) {
    if (error.code !== FlateErrorCode.InvalidHeader) throw error;
    return true;
  }
}

/** Yields the output of `Decompressor`, fflate's Inflate or Gunzip, for the compressed `chunks`. */
export async function* decompressChunks(chunks, Decompressor) {
  const outputChunks = [];
  let inputBytesWithoutOutput = 0;
  const decompressor = new Decompressor((outputChunk) => {
    if (outputChunk.length === 0) return;
    outputChunks.push(outputChunk);
    inputBytesWithoutOutput = 0;
  });
  for await (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += PUSH_BYTES) {
      const input = chunk.subarray(offset, offset + PUSH_BYTES);
      inputBytesWithoutOutput += input.length;
      if (pushUntilTrailingBytes(decompressor, input)) return yield* outputChunks;
      if (inputBytesWithoutOutput > MAX_INPUT_BYTES_WITHOUT_OUTPUT) {
        throw new Error(`${inputBytesWithoutOutput} compressed bytes produced no output`);
      }
      yield* outputChunks.splice(0);
    }
  }
  decompressor.push(new Uint8Array(0), true);
  yield* outputChunks;
}

/** Resolves the first of `chunks` that together reach `minByteCount` bytes, or all of them. */
async function takeChunks(chunks, minByteCount) {
  const takenChunks = [];
  let byteCount = 0;
  for await (const chunk of chunks) {
    takenChunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount >= minByteCount) break;
  }
  return { takenChunks, byteCount };
}

function joinChunks({ takenChunks, byteCount }) {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of takenChunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Resolves at least `minByteCount` bytes of `chunks`, unless there are fewer. */
export async function readLeadingBytes(chunks, minByteCount) {
  return joinChunks(await takeChunks(chunks, minByteCount));
}

/** Resolves all bytes of `chunks`, and refuses them as soon as they exceed the size limit of a FIT file. */
export async function readAllBytes(chunks) {
  const content = await takeChunks(chunks, MAX_FIT_FILE_BYTES + 1);
  if (content.byteCount > MAX_FIT_FILE_BYTES) throw new UserFacingError(IMPORT_ERROR_MESSAGES.tooLarge);
  return joinChunks(content);
}
