// Situations that other training tools get wrong, from file bytes to the stored activity.
import { createTestContext } from '../../../test/createTestContext';
import { buildFitFile } from '../../../test/fit/buildFitFile';
import { importFitFile } from './importFitFile';

async function importFixture(options) {
  const context = await createTestContext({ threshold: { runThresholdPaceSecPerKm: 300 } });
  const { activities } = await importFitFile(context, buildFitFile(options));
  return activities[0];
}

function matchTenths(value) {
  return expect.closeTo(value, 1);
}

test.each([
  [
    '2 h at 200 W around a 1 h pause has movingSec 7200 and TSS 128',
    { durationSec: 7200, powerW: 200, pauses: [{ atSec: 3600, durationSec: 3600 }] },
    { movingSec: 7200, tss: matchTenths(128) },
  ],
  ['an indoor hour at 200 W with speed 0 has TSS 64', { powerW: 200, speedMps: 0 }, { tss: matchTenths(64) }],
  [
    'one record every 5 s for 1 h has movingSec 3600 and full power coverage',
    { powerW: 200, recordIntervalSec: 5, session: { timerSec: null } },
    { movingSec: 3600, tssSource: 'power' },
  ],
  [
    '1 h at 200 W with one 30,000 W sample has NP 200',
    { powerW: (timerSec) => (timerSec === 1800 ? 30_000 : 200) },
    { normPowerW: 200 },
  ],
  [
    '6 × (5 min at 300 W, 5 min at 0 W) has average 150 W and NP 248.7',
    { powerW: (timerSec) => (timerSec % 600 < 300 ? 300 : 0) },
    { avgPowerW: 150, normPowerW: matchTenths(248.7) },
  ],
  [
    'a 40 min run at 350 W and 140 bpm has TSS 45.2 from heart rate',
    { sport: 'run', durationSec: 2400, powerW: 350, hr: 140 },
    { tss: matchTenths(45.2), tssSource: 'hr' },
  ],
  [
    'a 1 h run at 6:00/km without heart rate has TSS 69.4 from pace',
    { sport: 'run', speedMps: 1000 / 360 },
    { tss: matchTenths(69.4), tssSource: 'pace' },
  ],
  [
    'an hour without sensors has TSS 49 from the RPE of 7 in its file',
    { rpe: 7 },
    { tss: matchTenths(49), tssSource: 'rpe' },
  ],
  ['an hour without sensors or RPE is unrated', {}, { tss: 0, tssSource: 'rpe', rpe: null }],
])('%s', async (_, options, expected) => {
  expect(await importFixture(options)).toMatchObject(expected);
});
