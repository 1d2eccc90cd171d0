import { computeHrvBaseline, computeRecovery } from './recovery';

const NO_INPUTS = { hrvMs: null, hrvBaselineMs: null, sleepMin: null, tsb: null };

function buildDay(dayOfMonth, hrvMs, hrvKind = 'sdnn') {
  return { date: `2027-01-${dayOfMonth}`, hrvMs, hrvKind };
}

describe('computeRecovery', () => {
  test('weights HRV 40, sleep 30 and TSB 30', () => {
    expect(computeRecovery({ hrvMs: 51, hrvBaselineMs: 60, sleepMin: 480, tsb: -10 }).score).toBe(65);
  });

  test('reweights when sleep is missing', () => {
    expect(computeRecovery({ ...NO_INPUTS, hrvMs: 60, hrvBaselineMs: 60, tsb: -30 }).score).toBe(57);
  });

  test('returns the unknown band without inputs', () => {
    expect(computeRecovery(NO_INPUTS)).toMatchObject({ score: null, band: 'unknown' });
  });

  test.each([
    [358, 'ready'],
    [357, 'moderate'],
    [238, 'moderate'],
    [237, 'easy'],
    [142, 'easy'],
    [141, 'rest'],
  ])('rounds the score before it chooses the band (%i min of sleep is %s)', (sleepMin, expectedBand) => {
    expect(computeRecovery({ ...NO_INPUTS, sleepMin }).band).toBe(expectedBand);
  });
});

describe('computeHrvBaseline', () => {
  test('averages the 7 days before the day', () => {
    const days = [buildDay(12, 90), buildDay(13, 50), buildDay(15, 60), buildDay(19, 70), buildDay(20, 10)];
    expect(computeHrvBaseline(buildDay(20, 10), days)).toEqual({ meanMs: 60, valueCount: 3 });
  });

  test('needs 3 values', () => {
    const days = [buildDay(18, 60), buildDay(19, 60)];
    expect(computeHrvBaseline(buildDay(20, 60), days)).toEqual({ meanMs: null, valueCount: 2 });
  });

  test('calibrates again when the kind of HRV changes', () => {
    const days = [buildDay(17, 60), buildDay(18, 60), buildDay(19, 60)];
    expect(computeHrvBaseline(buildDay(20, 35, 'rmssd'), days)).toEqual({ meanMs: null, valueCount: 0 });
  });
});
