import { createImportQueue } from '../../src/services/import/createImportQueue';
import { buildFitFile } from '../fit/buildFitFile';

/** Returns a two-minute ride at 200 W that starts at 10:00 local time on `day` January 2027. */
export function buildRideFile(day, options) {
  return buildFitFile({ startAt: new Date(2027, 0, day, 10), durationSec: 120, powerW: 200, ...options });
}

/** Returns a file with five sessions: a swim, a ride and a run, with two transitions. */
export function buildTriathlonFile() {
  const sports = ['swim', 'transition', 'ride', 'transition', 'run'];
  const legs = sports.map((sport) => ({ sport }));
  return buildFitFile({ startAt: new Date(2027, 0, 3, 8), durationSec: 600, hr: 150, legs });
}

/** Returns a copy of `bytes` with one byte in the middle inverted. */
export function corruptBytes(bytes) {
  const copy = Uint8Array.from(bytes);
  copy[copy.length >> 1] ^= 0xff;
  return copy;
}

/** Writes each entry of `bytesByName` as a file of the athlete's, and returns them as the picker does. */
export function writePickedFiles({ fileAccess }, bytesByName) {
  return Object.entries(bytesByName).map(([name, bytes]) => fileAccess.writeOriginalFile(name, bytes));
}

/** Imports `bytesByName` and resolves the final report. */
export function importBytes(context, bytesByName) {
  return createImportQueue(context).addFiles(writePickedFiles(context, bytesByName));
}

/** Returns `[fileName, error or status]` for each result of `report`. */
export function listOutcomes(report) {
  return report.results.map(({ fileName, status, error }) => [fileName, error ?? status]);
}
