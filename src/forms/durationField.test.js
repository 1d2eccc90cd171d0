import { createDurationField, formatDurationInput } from './durationField';

const field = createDurationField({ label: 'Duration', minSec: 60, maxSec: 86400, rangeText: '1 min–24 h' });

test('formatDurationInput splits seconds into parts', () => {
  expect(formatDurationInput(5050, ['hours', 'minutes', 'seconds'])).toEqual({
    hours: '1',
    minutes: '24',
    seconds: '10',
  });
});

test.each([
  [{ hours: '', minutes: '90' }, 5400],
  [{ hours: '1,5', minutes: '' }, 5400],
])('%j is %i seconds', (texts, expectedSec) => {
  expect(field.parse(texts)).toBe(expectedSec);
});

test.each([
  [{ hours: '', minutes: '' }, 'Duration is required'],
  [{ hours: '24', minutes: '1' }, 'Duration must be 1 min–24 h'],
  [{ hours: '1', minutes: '-5' }, 'Duration must be in numbers'],
])('%j fails with %p', (texts, expectedMessage) => {
  expect(field.safeParse(texts).error.issues[0].message).toBe(expectedMessage);
});
