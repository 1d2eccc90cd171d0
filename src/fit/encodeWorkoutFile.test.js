// Garmin's SDK is the independent decoder.
import { Decoder, Stream } from '@garmin/fitsdk';
import { encodeWorkoutFile } from './encodeWorkoutFile';

const STEP = { name: 'Warm up', intensity: 'warmup', durationSec: 600, target: null };
const WORKOUT = {
  name: 'Threshold 3 × 10 min',
  sport: 'ride',
  createdAt: '2024-05-02T08:00:00.000Z',
  steps: [STEP],
};

function createDecoder(overrides) {
  return new Decoder(Stream.fromByteArray([...encodeWorkoutFile({ ...WORKOUT, ...overrides })]));
}

function decodeWorkout(overrides) {
  const { messages, errors } = createDecoder(overrides).read();
  expect(errors).toEqual([]);
  return messages;
}

function decodeStep(target) {
  return decodeWorkout({ steps: [{ ...STEP, target }] }).workoutStepMesgs[0];
}

describe('encodeWorkoutFile', () => {
  test('passes the integrity check', () => {
    expect(createDecoder().checkIntegrity()).toBe(true);
  });

  test('writes a workout file_id with the creation time', () => {
    expect(decodeWorkout().fileIdMesgs).toMatchObject([
      { type: 'workout', timeCreated: new Date('2024-05-02T08:00:00Z') },
    ]);
  });

  test.each([
    ['ride', 'cycling'],
    ['run', 'running'],
    ['swim', 'swimming'],
  ])('writes the sport %s as %s', (sport, fitSport) => {
    expect(decodeWorkout({ sport }).workoutMesgs).toEqual([
      { sport: fitSport, numValidSteps: 1, wktName: 'Threshold 3 × 10 min' },
    ]);
  });

  test('writes steps in order, with their intensity and duration', () => {
    const steps = ['warmup', 'active', 'recovery', 'cooldown'].map((intensity, index) => ({
      ...STEP,
      intensity,
      durationSec: 60 * (index + 1),
    }));
    expect(decodeWorkout({ steps }).workoutStepMesgs).toMatchObject([
      {
        messageIndex: 0,
        intensity: 'warmup',
        durationType: 'time',
        durationTime: 60,
        wktStepName: 'Warm up',
      },
      { messageIndex: 1, intensity: 'active', durationTime: 120 },
      { messageIndex: 2, intensity: 'recovery', durationTime: 180 },
      { messageIndex: 3, intensity: 'cooldown', durationTime: 240 },
    ]);
  });

  test('offsets a power target by 1000', () => {
    expect(decodeStep({ kind: 'power', low: 227.5, high: 263 })).toMatchObject({
      targetType: 'power',
      targetPowerZone: 0,
      customTargetPowerLow: 1228,
      customTargetPowerHigh: 1263,
    });
  });

  test('writes a lower bound of 0 W as 1 W, since 1000 is a percentage', () => {
    expect(decodeStep({ kind: 'power', low: 0, high: 140 }).customTargetPowerLow).toBe(1001);
  });

  test('offsets a heart-rate target by 100', () => {
    expect(decodeStep({ kind: 'hr', low: 138, high: 151 })).toMatchObject({
      targetType: 'heartRate',
      targetHrZone: 0,
      customTargetHeartRateLow: 238,
      customTargetHeartRateHigh: 251,
    });
  });

  test('writes a speed target in m/s', () => {
    expect(decodeStep({ kind: 'speed', low: 3.1, high: 3.3333 })).toMatchObject({
      targetType: 'speed',
      customTargetSpeedLow: 3.1,
      customTargetSpeedHigh: 3.333,
    });
  });

  test('writes a null target as open', () => {
    expect(decodeStep(null).targetType).toBe('open');
  });

  test('truncates a name to 60 characters', () => {
    expect(decodeWorkout({ name: 'é'.repeat(200) }).workoutMesgs[0].wktName).toBe('é'.repeat(60));
  });
});
