import { buildFitFile } from '../../test/fit/buildFitFile';
import { appendCompressedRecords, appendDeveloperPower, buildStrapPart } from '../../test/fit/deviceFixtures';
import { parseBytes, parseFixture } from '../../test/fit/parseFixture';
import { concatenateBytes } from '../../test/fit/rawFitBytes';

async function parseStream(bytes) {
  const [{ stream }] = await parseBytes(bytes);
  return stream;
}

describe('record fields', () => {
  test('enhanced speed and altitude take precedence', async () => {
    const mapRecord = (record) => ({ ...record, enhancedSpeedMps: 9, enhancedAltM: 120 });
    const { stream } = await parseFixture({ speedMps: 8, altM: 100, mapRecord });
    expect([stream.speedMps[0], stream.altM[0]]).toEqual([9, 120]);
  });

  test.each(['Power', 'RP_Power'])('the developer field %s is power', async (name) => {
    const run = buildFitFile({ sport: 'run', durationSec: 60, hr: 150 });
    const stream = await parseStream(
      appendDeveloperPower(run, { name, getPowerW: () => 280, durationSec: 60 }),
    );
    expect(stream.powerW).toEqual(Array(60).fill(280));
  });

  test('native power takes precedence over developer power', async () => {
    const ride = buildFitFile({ durationSec: 60, powerW: 200 });
    const stream = await parseStream(
      appendDeveloperPower(ride, { name: 'Power', getPowerW: () => 20, durationSec: 60 }),
    );
    expect(stream.powerW).toEqual(Array(60).fill(200));
  });

  test('developer power that is nearly always 0 W is no power', async () => {
    const ride = buildFitFile({ durationSec: 60, hr: 140 });
    const getPowerW = (second) => (second < 3 ? 250 : 0);
    const stream = await parseStream(
      appendDeveloperPower(ride, { name: 'Power', getPowerW, durationSec: 60 }),
    );
    expect(stream.powerW).toBeNull();
  });

  test('a power dropout is missing and does not prolong the last value', async () => {
    const { stream } = await parseFixture({ hr: 140, powerW: (timerSec) => (timerSec < 10 ? 900 : null) });
    expect(stream.powerW.slice(9, 12)).toEqual([900, null, null]);
  });

  test('power that only every third record carries is held', async () => {
    const { stream } = await parseFixture({
      hr: 140,
      powerW: (timerSec) => (timerSec % 3 === 0 ? 200 : null),
    });
    expect(stream.powerW).toEqual(Array(600).fill(200));
  });

  test('records with compressed timestamps are read', async () => {
    const run = buildFitFile({ durationSec: 100, mapRecord: () => null });
    const stream = await parseStream(appendCompressedRecords(run, { hr: 150, durationSec: 100 }));
    expect(stream.hr).toEqual(Array(100).fill(150));
  });
});

describe('hr messages of a swim strap', () => {
  const buildSwim = (options) => buildFitFile({ sport: 'swim', durationSec: 600, ...options });

  test('align with the records across rollovers of the 12-bit clock', async () => {
    const strapPart = buildStrapPart(600, (second) => (second < 500 ? 120 : 160));
    const { hr } = await parseStream(concatenateBytes(buildSwim(), strapPart));
    expect(hr).toEqual([...Array(500).fill(120), ...Array(100).fill(160)]);
  });

  test('override wrist heart rate, also in seconds without a beat', async () => {
    const { hr } = await parseStream(
      concatenateBytes(
        buildSwim({ hr: 95 }),
        buildStrapPart(600, () => 45),
      ),
    );
    expect(hr).toEqual(Array(600).fill(45));
  });

  test('leave wrist heart rate in place after the strap ends', async () => {
    const { hr } = await parseStream(
      concatenateBytes(
        buildSwim({ hr: 95 }),
        buildStrapPart(300, () => 120),
      ),
    );
    expect([hr[299], hr[310]]).toEqual([120, 95]);
  });

  test('give a stream to a swim without records, up to its end', async () => {
    const swim = buildSwim({ mapRecord: () => null, hasTimerEvents: false });
    const { hr } = await parseStream(
      concatenateBytes(
        swim,
        buildStrapPart(900, () => 130),
      ),
    );
    expect(hr).toEqual(Array(600).fill(130));
  });
});
