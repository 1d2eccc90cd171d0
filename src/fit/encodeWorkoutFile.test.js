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

  test.each([
    [
      'power, offset by 1000',
      { kind: 'power', low: 227.5, high: 263 },
      { targetType: 'power', targetPowerZone: 0, customTargetPowerLow: 1228, customTargetPowerHigh: 1263 },
    ],
    [
      '0 W as 1 W, since 1000 is a percentage',
      { kind: 'power', low: 0, high: 140 },
      { customTargetPowerLow: 1001 },
    ],
    [
      'heart rate, offset by 100',
      { kind: 'hr', low: 138, high: 151 },
      {
        targetType: 'heartRate',
        targetHrZone: 0,
        customTargetHeartRateLow: 238,
        customTargetHeartRateHigh: 251,
      },
    ],
    [
      'speed in m/s',
      { kind: 'speed', low: 3.1, high: 3.3333 },
      { targetType: 'speed', customTargetSpeedLow: 3.1, customTargetSpeedHigh: 3.333 },
    ],
    ['null as open', null, { targetType: 'open' }],
  ])('writes a target of %s', (_, target, expectedFields) => {
    expect(decodeStep(target)).toMatchObject(expectedFields);
  });

  test('truncates a name to 60 characters', () => {
    expect(decodeWorkout({ name: 'é'.repeat(200) }).workoutMesgs[0].wktName).toBe('é'.repeat(60));
  });
});
