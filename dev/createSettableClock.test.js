import { createSettableClock } from './createSettableClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a ticking clock advances from the instant given to setNow', () => {
  const clock = createSettableClock();
  jest.advanceTimersByTime(60_000);
  clock.setNow('2027-03-01T07:00:00.000Z');
  jest.advanceTimersByTime(5000);
  expect(clock.getNow().toISOString()).toBe('2027-03-01T07:00:05.000Z');
});

test('a clock with isTicking false stays at its instant', () => {
  const clock = createSettableClock({ now: '2027-03-01T07:00:00.000Z', isTicking: false });
  jest.advanceTimersByTime(5000);
  expect(clock.getNow().toISOString()).toBe('2027-03-01T07:00:00.000Z');
});
