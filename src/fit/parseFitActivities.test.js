import { buildFitFile } from '../../test/fit/buildFitFile';
import { parseBytes, parseFixture } from '../../test/fit/parseFixture';
import { concatenateBytes } from '../../test/fit/rawFitBytes';

const TRIATHLON_LEGS = [
  { sport: 'swim', durationSec: 300, hr: 130 },
  { sport: 'transition', durationSec: 90, hr: 170 },
  { sport: 'ride', durationSec: 600, hr: 140, lapSec: 300 },
  { sport: 'transition', durationSec: 90, hr: 170 },
  { sport: 'run', durationSec: 400, hr: 150 },
];

function listHeartRates({ stream }) {
  return [...new Set(stream.hr)];
}

describe('one session', () => {
  test('becomes a plain activity', async () => {
    const session = { maxHr: 162, normPowerW: 210 };
    const options = { powerW: 200, hr: 140, speedMps: 8, rpe: 6, ftpW: 240, lapSec: 400, session };
    expect(await parseFixture(options)).toEqual({
      source: 'fit',
      externalKey: 'hash',
      sport: 'ride',
      isIndoor: false,
      startAt: '2024-05-02T08:00:00.000Z',
      durationSec: 600,
      movingSec: 600,
      distanceM: 4800,
      avgHr: 140,
      maxHr: 162,
      avgPowerW: 200,
      normPowerW: 210,
      rpe: 6,
      notes: '',
      recordedFtpW: 240,
      laps: [
        { movingSec: 400, distanceM: 3200, avgHr: 140, avgPowerW: 200 },
        { movingSec: 200, distanceM: 1600, avgHr: 140, avgPowerW: 200 },
      ],
      stream: expect.objectContaining({ powerW: Array(600).fill(200) }),
    });
  });

  test.each([
    ['e_biking', undefined, 'ride', false],
    ['cycling', 'virtual_activity', 'ride', true],
    ['running', 'treadmill', 'run', true],
    ['running', 'trail', 'run', false],
    ['fitness_equipment', 'indoor_cycling', 'ride', true],
    ['fitness_equipment', 'indoor_rowing', 'other', true],
    ['hiking', undefined, 'other', false],
  ])('maps %s and %s to sport %s with isIndoor %s', async (fitSport, subSport, sport, isIndoor) => {
    expect(await parseFixture({ sport: fitSport, subSport })).toMatchObject({ sport, isIndoor });
  });

  test('reads summary values of 0 as absent', async () => {
    const session = { avgHr: 0, maxHr: 0, avgPowerW: 0, distanceM: 0, rpe: 0 };
    expect(await parseFixture({ session })).toMatchObject({
      avgHr: null,
      maxHr: null,
      avgPowerW: null,
      distanceM: null,
      rpe: null,
    });
  });

  test('takes distance from the stream when the session has none', async () => {
    expect((await parseFixture({ speedMps: 5, session: { distanceM: null } })).distanceM).toBe(2995);
  });

  test('reads an RPE that was written without its scale of 10', async () => {
    expect((await parseFixture({ rpe: 0.7 })).rpe).toBe(7);
  });

  test('omits a lap that is longer than its session', async () => {
    expect((await parseFixture({ session: { timerSec: 100 } })).laps).toEqual([]);
  });

  test.each([
    ['zones_target when the session has none', { powerW: 200, zonesTargetFtpW: 270 }, 270],
    ['the session before zones_target', { powerW: 200, ftpW: 240, zonesTargetFtpW: 270 }, 240],
    ['nothing for a run', { sport: 'run', powerW: 300, ftpW: 400 }, null],
    ['nothing for a ride without power', { hr: 140, ftpW: 200 }, null],
    ['nothing above 600 W', { powerW: 200, ftpW: 900 }, null],
    [
      'no zones_target of a multisport file',
      { powerW: 200, zonesTargetFtpW: 455, legs: [{}, { sport: 'run' }] },
      null,
    ],
  ])('recordedFtpW takes %s', async (_, options, expectedFtpW) => {
    expect((await parseFixture(options)).recordedFtpW).toBe(expectedFtpW);
  });
});

describe('several sessions', () => {
  test('a triathlon gives three activities, keyed by session index from the second on', async () => {
    expect(await parseBytes(buildFitFile({ legs: TRIATHLON_LEGS }))).toMatchObject([
      { sport: 'swim', externalKey: 'hash', startAt: '2024-05-02T08:00:00.000Z' },
      { sport: 'ride', externalKey: 'hash:2', startAt: '2024-05-02T08:06:30.000Z' },
      { sport: 'run', externalKey: 'hash:4', startAt: '2024-05-02T08:18:00.000Z' },
    ]);
  });

  test('each leg gets its own records when session.timestamp is not the end', async () => {
    const session = { timestamp: new Date('2024-05-02T08:00:00Z') };
    const activities = await parseBytes(buildFitFile({ legs: TRIATHLON_LEGS, session }));
    expect(activities.map(listHeartRates)).toEqual([[130], [140], [150]]);
  });

  test('each leg gets its own laps', async () => {
    const activities = await parseBytes(buildFitFile({ legs: TRIATHLON_LEGS }));
    expect(activities.map(({ laps }) => laps.map((lap) => lap.movingSec))).toEqual([
      [300],
      [300, 300],
      [400],
    ]);
  });

  test('a leg under 1 min is skipped', async () => {
    const legs = [
      { sport: 'swim', durationSec: 59 },
      { sport: 'run', durationSec: 60 },
    ];
    expect(await parseBytes(buildFitFile({ legs }))).toMatchObject([{ sport: 'run', externalKey: 'hash' }]);
  });

  test('the first leg keeps the records that precede a corrected start_time', async () => {
    const legs = [{ session: { startTime: new Date('2024-05-02T08:03:00Z') } }, { sport: 'run' }];
    expect((await parseFixture({ hr: 140, legs })).stream.tSec).toHaveLength(600);
  });

  test('chained parts give their activities in start order', async () => {
    const run = buildFitFile({ sport: 'run', durationSec: 60, startAt: '2024-05-03T08:00:00Z' });
    const activities = await parseBytes(concatenateBytes(run, buildFitFile({ durationSec: 60 })));
    expect(activities.map(({ sport }) => sport)).toEqual(['ride', 'run']);
  });

  test('a session repeated in chained parts gives one activity, the longer', async () => {
    const bytes = concatenateBytes(buildFitFile({ durationSec: 60 }), buildFitFile({ durationSec: 120 }));
    expect(await parseBytes(bytes)).toMatchObject([{ movingSec: 120 }]);
  });
});
