import { computeNormalizedPower } from './normalizedPower';

describe('computeNormalizedPower', () => {
  test('returns 248.7 for 6 × (5 min at 300 W, 5 min at 0 W)', () => {
    const powerW = Array.from({ length: 3600 }, (_, index) => (index % 600 < 300 ? 300 : 0));
    expect(computeNormalizedPower(powerW)).toBeCloseTo(248.7, 1);
  });

  test('skips missing samples', () => {
    const powerW = Array.from({ length: 120 }, (_, index) => (index % 2 === 0 ? 200 : null));
    expect(computeNormalizedPower(powerW)).toBe(200);
  });

  test('starts at the first full 30 s window', () => {
    expect(computeNormalizedPower([900, ...Array(29).fill(0)])).toBe(30);
  });

  test('returns null for 29 samples', () => {
    expect(computeNormalizedPower(Array(29).fill(200))).toBeNull();
  });
});
