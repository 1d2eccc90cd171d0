// Situations that other training tools get wrong, from file bytes to TSS.
import { parseFixture } from '../../test/fit/parseFixture';
import { summarizeStream } from '../metrics/streamSummary';
import { computeTrainingStress } from '../metrics/tss';
import { sumValues } from '../utils/numbers';

const THRESHOLD = { ftpW: 250, thresholdHr: 170, runThresholdPaceSecPerKm: 300 };

async function scoreFixture(options) {
  const activity = await parseFixture({ durationSec: 3600, ...options });
  const { avgPowerW, normPowerW, powerHistogram } = summarizeStream(activity.stream, activity.sport);
  const powerSampleCount = powerHistogram && sumValues(powerHistogram);
  const stress = computeTrainingStress({ ...activity, normPowerW }, THRESHOLD, powerSampleCount);
  return { movingSec: activity.movingSec, avgPowerW, normPowerW, ...stress };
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
])('%s', async (_, options, expected) => {
  expect(await scoreFixture(options)).toMatchObject(expected);
});
