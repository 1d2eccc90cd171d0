import { readFile } from 'node:fs/promises';
import { Decoder, Stream } from '@garmin/fitsdk';
import { createTestContext } from '../../../test/createTestContext';
import { seedToday } from '../../../test/seedToday';
import { buildCalibratedSamples, buildRide, READY_NIGHT, REST_NIGHT } from '../../../test/todayFixtures';
import { refreshDerivedData } from '../derived/updateDerivedData';
import { saveCheckIn } from './checkIn';
import { readWorkout, setDayOff, shareWorkout } from './workout';

const TODAY = '2027-01-12';

async function createContextAfter(night, options) {
  const context = await createTestContext(options);
  await seedToday(context, { samples: buildCalibratedSamples(night) });
  return context;
}

function loadWorkout(context) {
  return context.database.runRead(readWorkout);
}

async function decodeSharedWorkout(context) {
  await shareWorkout(context, await loadWorkout(context));
  const bytes = await readFile(context.shareSheet.sharedFiles[0].uri);
  return new Decoder(Stream.fromByteArray([...bytes])).read().messages;
}

test('the first target of a step is on the scale that scores the athlete’s activities', async () => {
  const context = await createTestContext();
  await seedToday(context, { activities: [{ avgHr: 140 }] });
  const { steps } = await loadWorkout(context);
  expect(steps[0].targets.map(({ kind }) => kind)).toEqual(['hr', 'power']);
});

test.each([
  [100, false],
  [112, true],
])('an hour at %i W today sets isDone to %s for a target of 20', async (avgPowerW, expected) => {
  const context = await createTestContext();
  await seedToday(context, { activities: [buildRide(0, avgPowerW)] });
  expect((await loadWorkout(context)).isDone).toBe(expected);
});

test('the rest workout is done after its 30 minutes, below its limit of 20 TSS', async () => {
  const context = await createTestContext();
  const recoveryRide = { ...buildRide(0, 100), durationSec: 1800, movingSec: 1800 };
  await seedToday(context, {
    samples: buildCalibratedSamples(REST_NIGHT),
    activities: [buildRide(1), recoveryRide],
  });
  expect(await loadWorkout(context)).toMatchObject({ isRestDay: true, isDone: true });
});

describe('a day off', () => {
  async function createContextWithDayOff() {
    const context = await createContextAfter(REST_NIGHT);
    await setDayOff(context, { date: TODAY, isDayOff: true });
    return context;
  }

  test('survives an update of the derived data', async () => {
    const context = await createContextWithDayOff();
    await refreshDerivedData(context);
    expect((await loadWorkout(context)).isDayOff).toBe(true);
  });

  test('can be withdrawn', async () => {
    const context = await createContextWithDayOff();
    await setDayOff(context, { date: TODAY, isDayOff: false });
    expect((await loadWorkout(context)).isDayOff).toBe(false);
  });

  test('does not carry over to the next rest day', async () => {
    const context = await createContextWithDayOff();
    context.clock.setNow(new Date(2027, 0, 13, 8));
    await saveCheckIn(context, { date: '2027-01-13', changes: { sleepMin: 60 } });
    expect(await loadWorkout(context)).toMatchObject({ isRestDay: true, isDayOff: false });
  });

  test('ends when the band is no longer rest', async () => {
    const context = await createContextWithDayOff();
    await saveCheckIn(context, { date: TODAY, changes: { sleepMin: 480 } });
    expect((await loadWorkout(context)).isDayOff).toBe(false);
  });
});

describe('shareWorkout', () => {
  test('names the file by its date', async () => {
    const context = await createContextAfter(READY_NIGHT);
    await shareWorkout(context, await loadWorkout(context));
    expect(context.shareSheet.sharedFiles).toMatchObject([{ fileName: 'formline-workout-2027-01-12.fit' }]);
  });

  test('writes an ASCII name and every step', async () => {
    const { workoutMesgs } = await decodeSharedWorkout(await createContextAfter(READY_NIGHT));
    expect(workoutMesgs).toMatchObject([
      { wktName: 'Z4 intervals 2x3 min', sport: 'cycling', numValidSteps: 6 },
    ]);
  });

  test('writes a heart-rate target for an athlete without FTP', async () => {
    const context = await createContextAfter(READY_NIGHT, { threshold: { ftpW: null } });
    expect((await decodeSharedWorkout(context)).workoutStepMesgs[1]).toMatchObject({
      wktStepName: 'Threshold 1 of 2',
      durationTime: 180,
      targetType: 'heartRate',
      customTargetValueLow: 260,
      customTargetValueHigh: 269,
    });
  });

  test('writes open steps for an athlete without a threshold', async () => {
    const context = await createContextAfter(READY_NIGHT, { threshold: { ftpW: null, thresholdHr: null } });
    expect((await decodeSharedWorkout(context)).workoutStepMesgs[1].targetType).toBe('open');
  });
});
