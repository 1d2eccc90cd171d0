import * as fc from 'fast-check';
import { planRace, planRaceFromToday } from './racePlan';

const loadArbitrary = fc.record({
  ctl: fc.integer({ min: 0, max: 150 }),
  atl: fc.integer({ min: 0, max: 200 }),
});

test('the build adds 30 TSS a day to CTL, which is a rise of 5 a week', () => {
  const { days } = planRace({ ctl: 60, atl: 60 }, 24);
  expect([days[0].tss, days[6].ctl]).toEqual([90, expect.closeTo(65)]);
});

test('a distant race gains at most 30% of CTL', () => {
  const { days } = planRace({ ctl: 100, atl: 100 }, 310);
  expect(days[299].ctl).toBeCloseTo(130);
});

test('the taper is the 10 days before race day', () => {
  const { days } = planRace({ ctl: 60, atl: 60 }, 12);
  expect(days.map(({ isTaper }) => isTaper)).toEqual([false, false, ...Array(10).fill(true), false]);
});

test('the taper reaches a TSB of 20% of CTL', () => {
  expect(planRace({ ctl: 60, atl: 75 }, 10).raceDayLoad.tsb).toBeCloseTo(12);
});

test.each([
  ['tooTired', { ctl: 60, atl: 110 }, 2],
  ['tooFresh', { ctl: 80, atl: 20 }, 1],
  ['lowFitness', { ctl: 3, atl: 3 }, 7],
])('the obstacle is %s from %j with %i days left', (expectedObstacle, load, dayCount) => {
  expect(planRace(load, dayCount).obstacle).toBe(expectedObstacle);
});

test('CTL never rises by more than 5 in 7 days', () => {
  fc.assert(
    fc.property(loadArbitrary, fc.integer({ min: 0, max: 365 }), (load, dayCount) => {
      const ctls = [load, ...planRace(load, dayCount).days].map(({ ctl }) => ctl);
      const weeklyRises = ctls.map((ctl, dayIndex) => ctl - ctls[Math.max(0, dayIndex - 7)]);
      expect(Math.max(...weeklyRises)).toBeLessThan(5.000001);
    }),
    { seed: 1 },
  );
});

test('six weeks or more always reach a TSB of +5 to +20', () => {
  fc.assert(
    fc.property(loadArbitrary, fc.integer({ min: 42, max: 365 }), (load, dayCount) => {
      const { tsb } = planRace(load, dayCount).raceDayLoad;
      expect(tsb >= 5 && tsb <= 20).toBe(true);
    }),
    { seed: 2 },
  );
});

test('training above the plan changes today’s load but not its planned TSS', () => {
  const { days } = planRaceFromToday({ previousLoad: { ctl: 60, atl: 60 }, todayTss: 270, dayCount: 24 });
  expect(days[0]).toMatchObject({ tss: 90, ctl: 65, atl: 90 });
});
