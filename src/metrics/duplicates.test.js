import { buildActivity } from '../../test/builders';
import { isRicherActivity, isSameActivity } from './duplicates';

function buildRide(source, startMin, durationMin, overrides) {
  const startAt = new Date(Date.UTC(2027, 0, 11, 10, startMin)).toISOString();
  return buildActivity({ source, startAt, movingSec: durationMin * 60, ...overrides });
}

test.each([
  ['an overlap of more than half the longer one', buildRide('fit', 29, 31), true],
  ['an overlap of exactly half the longer one', buildRide('fit', 30, 30), false],
  ['another sport', buildRide('fit', 0, 60, { sport: 'run' }), false],
  ['a short health workout that starts 2 minutes later', buildRide('health', 2, 10), true],
  ['a short health workout that starts 3 minutes later', buildRide('health', 3, 10), false],
])('isSameActivity of a one-hour FIT ride and %s', (_, other, expected) => {
  expect(isSameActivity(buildRide('fit', 0, 60), other)).toBe(expected);
});

test.each([
  ['power over a longer FIT file', buildRide('fit', 0, 50, { avgPowerW: 200 }), buildRide('fit', 0, 60)],
  ['FIT over health with power', buildRide('fit', 0, 60), buildRide('health', 0, 60, { avgPowerW: 200 })],
  ['health over manual', buildRide('health', 0, 50), buildRide('manual', 0, 60)],
  ['the longer movingSec', buildRide('fit', 0, 60), buildRide('fit', 0, 50)],
  [
    'the lower key',
    buildRide('fit', 0, 60, { externalKey: 'a' }),
    buildRide('fit', 0, 60, { externalKey: 'b' }),
  ],
])('isRicherActivity prefers %s', (_, richer, poorer) => {
  expect([isRicherActivity(richer, poorer), isRicherActivity(poorer, richer)]).toEqual([true, false]);
});
