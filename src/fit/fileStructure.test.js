import { FitEncoder } from 'fit-file-parser/encoder';
import { buildFitFile } from '../../test/fit/buildFitFile';
import { concatenateBytes } from '../../test/fit/rawFitBytes';
import { isActivityFitFile, isFitFile } from './fileStructure';

const activityFile = buildFitFile({ durationSec: 60 });
const settingsFile = buildFitFile({ fileType: 'settings' });

describe('isFitFile', () => {
  test('accepts the first 12 bytes of a FIT file', () => {
    expect(isFitFile(activityFile.subarray(0, 12))).toBe(true);
  });

  test.each([
    ['no bytes', new Uint8Array()],
    ['GPX text', new TextEncoder().encode('<?xml version="1.0"?><gpx></gpx>')],
  ])('rejects %s', (_, bytes) => {
    expect(isFitFile(bytes)).toBe(false);
  });
});

describe('isActivityFitFile', () => {
  test.each(['settings', 'workout', 'course', 'monitoring', 'sleep'])(
    'returns false for a %s file',
    (fileType) => {
      expect(isActivityFitFile(buildFitFile({ fileType }))).toBe(false);
    },
  );

  test.each([
    ['an activity', activityFile],
    ['a view into a larger buffer', concatenateBytes([1, 2, 3], activityFile).subarray(3)],
    ['an activity chained after a settings part', concatenateBytes(settingsFile, activityFile)],
    ['a file without file_id', new FitEncoder().close()],
    ['a file that ends inside its file_id', settingsFile.subarray(0, 20)],
    ['bytes that are not FIT', new Uint8Array(40)],
  ])('returns true for %s', (_, bytes) => {
    expect(isActivityFitFile(bytes)).toBe(true);
  });
});
