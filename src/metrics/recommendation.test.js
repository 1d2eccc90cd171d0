import * as fc from 'fast-check';
import { computeMean } from '../utils/numbers';
import {
  areStepsCompleted,
  computeLoadCap,
  isTargetReached,
  recommendWorkout,
  selectScale,
  selectSport,
} from './recommendation';

const THRESHOLD = {
  ftpW: 250,
  thresholdHr: 170,
  runThresholdPaceSecPerKm: 300,
  swimThresholdPaceSecPer100m: 100,
};

function recommend(overrides) {
  return recommendWorkout({
    band: 'ready',
    tsb: 0,
    sport: 'ride',
    scale: 'power',
    loadCapTss: 500,
    ...overrides,
  });
}

function formatSteps({ steps }) {
  return steps.map(({ kind, zone, durationMin }) => `${kind} Z${zone} ${durationMin}`);
}

describe('recommendWorkout', () => {
  test.each([
    ['ready', 4, 75, 75.5],
    ['moderate', 3, 60, 51.3],
    ['easy', 2, 45, 27.3],
    ['rest', 1, 30, 20],
  ])('band %s without a cap gives Z%i for %i min at %d TSS by power', (band, zone, durationMin, tss) => {
    expect(recommend({ band })).toMatchObject({ zone, durationMin, targetTss: expect.closeTo(tss, 0) });
  });

  test.each([
    [-30.1, 1],
    [-30, 2],
    [5, 2],
    [5.1, 3],
    [60, 3],
  ])('the unknown band at TSB %d gives Z%i', (tsb, zone) => {
    expect(recommend({ band: 'unknown', tsb }).zone).toBe(zone);
  });

  test('ready lasts 60 min when the cap is below the TSS of 75 min', () => {
    expect(formatSteps(recommend({ loadCapTss: 75 }))).toEqual([
      'warmUp Z1 10',
      'build Z2 5',
      'work Z4 10',
      'recovery Z1 4',
      'work Z4 10',
      'recovery Z1 4',
      'work Z4 10',
      'coolDown Z1 7',
    ]);
  });

  test('a cap of 0 gives the minimum target of 20', () => {
    expect(recommend({ loadCapTss: 0 }).targetTss).toBe(20);
  });

  test('a cap shrinks the time in zone and the reason says so', () => {
    const workout = recommend({ band: 'moderate', loadCapTss: 37 });
    expect(formatSteps(workout)).toEqual([
      'warmUp Z1 15',
      'work Z3 12',
      'recovery Z1 5',
      'work Z3 12',
      'coolDown Z1 16',
    ]);
    expect(workout.reason).toContain('Z3 time is cut to stay near your recent load.');
  });

  test('the closing easy time is optional when the easiest main set exceeds the cap', () => {
    const workout = recommend({ band: 'easy', scale: 'hr', loadCapTss: 20 });
    expect(formatSteps(workout)).toEqual(['warmUp Z1 5', 'work Z2 10', 'coolDown Z1 4', 'optional Z1 26']);
    expect(workout.reason).toContain('The last 26 min are optional.');
  });

  test('a taper below the target lowers it and keeps the zone', () => {
    expect(recommend({ taperTss: 35 })).toMatchObject({
      zone: 4,
      targetTss: 35,
      reason: 'You’re recovered, so today can be hard. Your race taper lowers the workout.',
    });
  });

  test('a taper above the target changes nothing', () => {
    expect(recommend({ loadCapTss: 40, taperTss: 90 })).toEqual(recommend({ loadCapTss: 40 }));
  });

  test('the day before a race has no intervals', () => {
    expect(recommend({ taperTss: 44, isRaceEve: true })).toMatchObject({
      zone: 2,
      reason: 'You race tomorrow, so keep it easy. Your race taper lowers the workout.',
    });
  });

  test('the day before a race keeps the rest workout', () => {
    expect(recommend({ band: 'rest', taperTss: 44, isRaceEve: true }).zone).toBe(1);
  });

  test('a taper below 10 TSS gives the rest workout', () => {
    expect(recommend({ taperTss: 9 })).toMatchObject({ zone: 1, reason: expect.stringContaining('taper') });
  });
});

describe.each([
  { scale: 'power', sport: 'ride', factors: [0.4, 0.65, 0.83, 0.98], exponent: 2 },
  { scale: 'hr', sport: 'ride', factors: [0.72, 0.85, 0.92, 0.97], exponent: 2 },
  { scale: 'pace', sport: 'run', factors: [0.72, 0.85, 0.92, 0.97], exponent: 2 },
  { scale: 'pace', sport: 'swim', factors: [0.72, 0.85, 0.92, 0.97], exponent: 3 },
])('at every cap, a $sport by $scale', ({ scale, sport, factors, exponent }) => {
  const TRAINING_BANDS = ['ready', 'moderate', 'easy'];
  const anyTss = fc.integer({ min: 0, max: 12_000 }).map((hundredths) => hundredths / 100);
  const sumMinutes = (steps) => steps.reduce((total, step) => total + step.durationMin, 0);
  const sumTss = (steps) =>
    steps.reduce(
      (total, step) => total + (step.durationMin / 60) * factors[step.zone - 1] ** exponent * 100,
      0,
    );
  const listRequiredSteps = ({ steps }) => steps.filter(({ kind }) => kind !== 'optional');
  const sumWorkMinutes = ({ steps }) => sumMinutes(steps.filter(({ kind }) => kind === 'work'));

  /** Calls `check(workout, inputs, otherTss)` for each of `bands` at 500 seeded caps. */
  function checkWorkouts(bands, check) {
    const property = fc.property(anyTss, anyTss, (loadCapTss, otherTss) => {
      for (const band of bands) {
        const inputs = { band, sport, scale, loadCapTss };
        check(recommend(inputs), inputs, otherTss);
      }
    });
    fc.assert(property, { seed: 2027, numRuns: 500 });
  }

  test('has the zone and duration of its band', () => {
    const expectedByBand = { ready: /^Z4 (60|75)$/, moderate: /^Z3 60$/, easy: /^Z2 45$/, rest: /^Z1 30$/ };
    checkWorkouts([...TRAINING_BANDS, 'rest'], ({ zone, durationMin }, { band }) => {
      expect(`Z${zone} ${durationMin}`).toMatch(expectedByBand[band]);
    });
  });

  test('fills its duration with steps of whole minutes', () => {
    checkWorkouts([...TRAINING_BANDS, 'rest'], ({ steps, durationMin }) => {
      expect(steps.every((step) => Number.isInteger(step.durationMin) && step.durationMin >= 2)).toBe(true);
      expect(sumMinutes(steps)).toBe(durationMin);
    });
  });

  test('targets the lower of the cap and the full workout, and at least 20', () => {
    checkWorkouts(['moderate', 'easy', 'rest'], ({ targetTss }, inputs) => {
      const fullTss = sumTss(recommend({ ...inputs, loadCapTss: 500 }).steps);
      expect(targetTss).toBeCloseTo(Math.max(20, Math.min(fullTss, inputs.loadCapTss)), 6);
    });
  });

  test('targets from 20 to the cap when ready', () => {
    checkWorkouts(['ready'], ({ targetTss }, { loadCapTss }) => {
      expect(targetTss).toBeGreaterThanOrEqual(20);
      expect(targetTss).toBeLessThanOrEqual(Math.max(20, loadCapTss));
    });
  });

  test('lasts 75 min exactly when the cap allows', () => {
    const longTss = sumTss(recommend({ sport, scale }).steps);
    checkWorkouts(['ready'], ({ durationMin }, { loadCapTss }) => {
      expect(durationMin).toBe(loadCapTss >= longTss ? 75 : 60);
    });
  });

  test('has required steps within 2 TSS of its target', () => {
    checkWorkouts(TRAINING_BANDS, (workout) => {
      expect(Math.abs(sumTss(listRequiredSteps(workout)) - workout.targetTss)).toBeLessThanOrEqual(2);
    });
  });

  test('has a warm-up, a main set, a cool-down, and optional time only at the end', () => {
    checkWorkouts(TRAINING_BANDS, ({ steps }) => {
      const kinds = steps.map(({ kind }) => kind).join(' ');
      expect(kinds).toMatch(/^warmUp( build)? work( recovery work)* coolDown( optional)?$/);
      expect(steps[0].durationMin).toBeGreaterThanOrEqual(5);
    });
  });

  test('has no more time in zone under a lower cap', () => {
    checkWorkouts(TRAINING_BANDS, (workout, inputs, otherTss) => {
      const lowerWorkout = recommend({ ...inputs, loadCapTss: Math.min(inputs.loadCapTss, otherTss) });
      expect(sumWorkMinutes(lowerWorkout)).toBeLessThanOrEqual(sumWorkMinutes(workout));
    });
  });

  test('has optional time only with its easiest main set, and the reason says so', () => {
    const shortestWorkMin = { ready: 6, moderate: 8, easy: 10 };
    checkWorkouts(TRAINING_BANDS, (workout, { band }) => {
      const hasOptionalTime = workout.steps.at(-1).kind === 'optional';
      expect(workout.reason.includes('optional')).toBe(hasOptionalTime);
      expect(hasOptionalTime && sumWorkMinutes(workout) > shortestWorkMin[band]).toBe(false);
    });
  });

  test('is completed by its required steps, even when scored by their mean intensity', () => {
    checkWorkouts([...TRAINING_BANDS, 'rest'], (workout) => {
      const steps = listRequiredSteps(workout);
      const minuteFactors = steps.flatMap((step) => Array(step.durationMin).fill(factors[step.zone - 1]));
      const meanTss = (minuteFactors.length / 60) * computeMean(minuteFactors) ** exponent * 100;
      // Power is scored by NP, which is never below the sum of the steps.
      expect(areStepsCompleted(scale === 'power' ? sumTss(steps) : meanTss, workout)).toBe(true);
    });
  });

  test('is not completed by 85% of its required steps', () => {
    checkWorkouts([...TRAINING_BANDS, 'rest'], (workout) => {
      expect(areStepsCompleted(0.85 * sumTss(listRequiredSteps(workout)), workout)).toBe(false);
    });
  });

  test('is never raised by a taper', () => {
    checkWorkouts([...TRAINING_BANDS, 'rest'], (workout, inputs, taperTss) => {
      const taperedWorkout = recommend({ ...inputs, taperTss });
      for (const field of ['zone', 'durationMin', 'targetTss']) {
        expect(taperedWorkout[field]).toBeLessThanOrEqual(workout[field]);
      }
    });
  });
});

describe('selectSport', () => {
  test.each([
    ['the most frequent sport', ['run', 'run', 'ride'], 'run'],
    ['the most recent sport of a tie', ['run', 'ride', 'ride', 'run'], 'run'],
    ['a training sport even when "other" is more frequent', ['ride', 'other', 'other'], 'ride'],
    ['the first profile sport without history', [], 'swim'],
  ])('returns %s', (_, sports, expectedSport) => {
    expect(
      selectSport(
        sports.map((sport) => ({ sport })),
        ['swim', 'ride'],
      ),
    ).toBe(expectedSport);
  });
});

describe('selectScale', () => {
  test.each([
    ['ride', {}, 'power'],
    ['ride', { ftpW: null }, 'hr'],
    ['run', {}, 'hr'],
    ['run', { runFtpW: 300 }, 'power'],
    ['swim', {}, 'pace'],
  ])('without history, a %s with threshold changes %j uses %s', (sport, changes, expectedScale) => {
    expect(selectScale([], { ...THRESHOLD, ...changes }, sport)).toBe(expectedScale);
  });

  test('follows the source that scored the recent activities of the sport', () => {
    const activities = [
      { sport: 'run', tssSource: 'pace' },
      { sport: 'run', tssSource: 'rpe' },
      { sport: 'ride', tssSource: 'hr' },
    ];
    expect(selectScale(activities, THRESHOLD, 'run')).toBe('pace');
  });
});

test('computeLoadCap returns 60 for 350 TSS in 7 days', () => {
  expect(computeLoadCap([100, 0, 50, 0, 200, 0, 0])).toBe(60);
});

test.each([
  [57.4, false],
  [57.6, true],
])('isTargetReached with %d TSS of 58.3 returns %s', (todayTss, expected) => {
  expect(isTargetReached(todayTss, 58.3)).toBe(expected);
});
