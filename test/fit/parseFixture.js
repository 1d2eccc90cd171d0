import { parseFitActivities } from '../../src/fit/parseFitActivities';
import { buildFitFile } from './buildFitFile';

const NOW = new Date('2025-01-01T00:00:00.000Z');

export function parseBytes(bytes) {
  return parseFitActivities(bytes, { fileHash: 'hash', now: NOW });
}

/** Builds a file from the options of `buildFitFile` (10 min by default) and resolves its first activity. */
export async function parseFixture(options) {
  const [activity] = await parseBytes(buildFitFile({ durationSec: 600, ...options }));
  return activity;
}
