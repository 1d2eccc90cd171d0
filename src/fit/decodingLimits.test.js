import { buildFitFile } from '../../test/fit/buildFitFile';
import { appendCompressedRecords } from '../../test/fit/deviceFixtures';
import { parseBytes } from '../../test/fit/parseFixture';
import { appendMessageBytes, concatenateBytes, encodeZeroMessages } from '../../test/fit/rawFitBytes';
import { exceedsDecodingLimits } from './decodingLimits';

const TOO_MUCH_DATA = 'File holds far more data than a 24-hour activity';
const MESSAGE_NUMBERS = { session: 18, lap: 19, record: 20, hrv: 78, hr: 132, gpsMetadata: 160 };
const ride = buildFitFile({ durationSec: 60 });

function listByteFields(fieldCount, size = 1) {
  return Array.from({ length: fieldCount }, (_, number) => [number, size, 'Uint8']);
}

function appendZeroMessages(file, messageName, fields, messageCount) {
  return appendMessageBytes(file, encodeZeroMessages(MESSAGE_NUMBERS[messageName], fields, messageCount));
}

describe('exceedsDecodingLimits', () => {
  test('admits 24 h of 30-field records with hrv and gps_metadata messages', () => {
    const bytes = appendMessageBytes(
      ride,
      encodeZeroMessages(MESSAGE_NUMBERS.record, listByteFields(30), 86_400),
      encodeZeroMessages(MESSAGE_NUMBERS.hrv, listByteFields(1, 10), 2 * 86_400),
      encodeZeroMessages(MESSAGE_NUMBERS.gpsMetadata, listByteFields(8), 86_400),
    );
    expect(exceedsDecodingLimits(bytes)).toBe(false);
  });

  test.each([
    ['record', 1, 1, 600_001],
    ['record', 250, 0, 20_001],
    ['session', 1, 1, 201],
    ['lap', 1, 1, 5001],
    ['hr', 1, 250, 4001],
  ])(
    'refuses %s messages of %i fields of %i bytes at a count of %i',
    (messageName, fieldCount, size, messageCount) => {
      expect(
        exceedsDecodingLimits(
          appendZeroMessages(ride, messageName, listByteFields(fieldCount, size), messageCount),
        ),
      ).toBe(true);
    },
  );

  test('refuses 1001 chained parts', () => {
    expect(
      exceedsDecodingLimits(concatenateBytes(...Array(1001).fill(buildFitFile({ fileType: 'settings' })))),
    ).toBe(true);
  });

  test('sums the counts of chained parts', () => {
    const part = appendZeroMessages(ride, 'lap', listByteFields(1), 3000);
    expect(exceedsDecodingLimits(concatenateBytes(part, part))).toBe(true);
  });

  test('counts the messages that follow compressed timestamps', () => {
    const file = appendCompressedRecords(ride, { hr: 150, durationSec: 100 });
    expect(exceedsDecodingLimits(appendZeroMessages(file, 'lap', listByteFields(1), 5001))).toBe(true);
  });
});

describe('parseFitActivities', () => {
  test('refuses a file over a limit before it checks the CRC', async () => {
    const bytes = appendZeroMessages(ride, 'record', listByteFields(1), 600_001);
    await expect(parseBytes(bytes.subarray(0, -2))).rejects.toThrow(TOO_MUCH_DATA);
  });

  test('refuses sparse records that expand to over 100 h of samples', async () => {
    const bytes = buildFitFile({
      hr: 140,
      durationSec: 86_000,
      recordIntervalSec: 1000,
      legs: Array(5).fill({}),
    });
    await expect(parseBytes(bytes)).rejects.toThrow(TOO_MUCH_DATA);
  });
});
