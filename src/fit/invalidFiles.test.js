import * as fc from 'fast-check';
import { buildFitFile } from '../../test/fit/buildFitFile';
import { appendDeveloperPower, buildStrapPart } from '../../test/fit/deviceFixtures';
import { parseBytes, parseFixture } from '../../test/fit/parseFixture';
import {
  appendMessageBytes,
  concatenateBytes,
  getMessageBytes,
  wrapMessageBytes,
} from '../../test/fit/rawFitBytes';
import { summarizeStream } from '../metrics/streamSummary';
import { UserFacingError } from '../utils/UserFacingError';
import { isActivityFitFile } from './fileStructure';

const ride = buildFitFile({ durationSec: 60, powerW: 200 });

function overwriteBytes(file, offset, values) {
  const copy = file.slice();
  copy.set(values, offset);
  return copy;
}

describe('named errors', () => {
  test.each([
    ['an empty file', new Uint8Array(), 'Not a FIT file'],
    [
      'an AppleDouble sidecar',
      concatenateBytes([0, 5, 22, 7, 0, 2, 0, 0], Buffer.from('Mac OS X')),
      'Not a FIT file',
    ],
    ['a truncated file', ride.subarray(0, 200), 'Could not read file'],
    ['a wrong CRC', overwriteBytes(ride, 100, [~ride[100]]), 'Could not read file'],
    ['an unfinalized header with data size 0', overwriteBytes(ride, 4, [0, 0, 0, 0]), 'Could not read file'],
    ['a message without a definition', appendMessageBytes(ride, [0x0f]), 'Could not read file'],
    ['a damaged second part', concatenateBytes(ride, ride.subarray(0, 200)), 'Could not read file'],
  ])('rejects %s', async (_, bytes, message) => {
    await expect(parseBytes(bytes)).rejects.toMatchObject({ name: 'UserFacingError', message });
  });

  test.each([
    ...['workout', 'course', 'settings', 'monitoring', 'sleep'].map((fileType) => [
      `a ${fileType} file`,
      { fileType },
      'No activity found',
    ]),
    ['records without a session', { session: null }, 'No activity found'],
    [
      'an empty session',
      { session: { startTime: null, timerSec: null, elapsedSec: null }, mapRecord: () => null },
      'No activity found',
    ],
    ['a lone transition', { sport: 'transition' }, 'No activity found'],
    ['59 s', { durationSec: 59 }, 'Activity is shorter than 1 minute'],
    [
      '24 h and 1 s',
      { session: { timerSec: 86_401, elapsedSec: 86_401 } },
      'Activity is longer than 24 hours',
    ],
    ['a start in 1999', { startAt: '1999-12-31T12:00:00Z' }, 'Activity has no valid start date'],
    [
      'a clock that counts from power-on',
      { startAt: '1990-01-05T00:00:00Z' },
      'Activity has no valid start date',
    ],
    ['a start in the future', { startAt: '2025-01-01T00:00:01Z' }, 'Activity has no valid start date'],
  ])('rejects %s', async (_, options, message) => {
    await expect(parseFixture(options)).rejects.toMatchObject({ name: 'UserFacingError', message });
  });

  test('accepts padding after the CRC', async () => {
    expect(await parseBytes(concatenateBytes(ride, new Uint8Array(512)))).toHaveLength(1);
  });
});

describe('damaged copies', () => {
  const PROPERTY_OPTIONS = { seed: 20240502, numRuns: 300 };
  const legs = [{ pauses: [{ atSec: 30, durationSec: 40 }] }, { sport: 'run', speedMps: 3 }];
  const brick = buildFitFile({
    isDeviceLike: true,
    durationSec: 70,
    recordIntervalSec: 10,
    powerW: 200,
    rpe: 5,
    ftpW: 250,
    legs,
  });
  const parts = [
    appendDeveloperPower(brick, { name: 'Power', getPowerW: () => 250, durationSec: 3 }),
    buildStrapPart(30, () => 140),
  ];
  const file = concatenateBytes(...parts);
  const mutationsArbitrary = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(255)), {
    minLength: 1,
    maxLength: 6,
  });

  function mutateBytes(bytes, mutations) {
    return mutations.reduce(
      (copy, [index, value]) => overwriteBytes(copy, index % bytes.length, [value]),
      bytes,
    );
  }

  function listLeafValues(value) {
    return value && typeof value === 'object' ? Object.values(value).flatMap(listLeafValues) : [value];
  }

  function isValidActivity(activity) {
    const { stream, sport, movingSec } = activity;
    const leafValues = listLeafValues([activity, stream && summarizeStream(stream, sport)]);
    return (
      leafValues.every(
        (value) => value !== undefined && (typeof value !== 'number' || Number.isFinite(value)),
      ) &&
      Number.isInteger(movingSec) &&
      movingSec >= 60 &&
      movingSec <= 86_400 &&
      (stream?.tSec ?? []).every(
        (second, index, tSec) => Number.isInteger(second) && second > (tSec[index - 1] ?? -1),
      )
    );
  }

  function hasValidOutcome(bytes) {
    isActivityFitFile(bytes);
    return parseBytes(bytes).then(
      (activities) => activities.every(isValidActivity),
      (error) => error instanceof UserFacingError,
    );
  }

  test.each([
    ['truncated', fc.nat(file.length).map((length) => file.subarray(0, length))],
    ['mutated', mutationsArbitrary.map((mutations) => mutateBytes(file, mutations))],
    [
      'truncated with a repaired CRC',
      fc
        .nat(parts[0].length)
        .map((length) => wrapMessageBytes(getMessageBytes(parts[0]).subarray(0, length))),
    ],
    [
      'mutated with a repaired CRC',
      mutationsArbitrary.map((mutations) =>
        concatenateBytes(
          ...parts.map((part) => wrapMessageBytes(mutateBytes(getMessageBytes(part), mutations))),
        ),
      ),
    ],
  ])('a file %s gives a named error or valid activities', async (_, bytesArbitrary) => {
    const result = await fc.check(fc.asyncProperty(bytesArbitrary, hasValidOutcome), PROPERTY_OPTIONS);
    expect(result.counterexample).toBeNull();
  });
});
