import { createRaceSchema } from './raceForm';

const schema = createRaceSchema('2027-01-12');

test('a race has a trimmed name and a local date', () => {
  expect(schema.parse({ name: ' Spring 10K ', date: new Date(2027, 3, 4, 23) })).toEqual({
    name: 'Spring 10K',
    date: '2027-04-04',
  });
});

test.each([
  [{ name: ' ', date: new Date(2027, 3, 4) }, 'Give your race a name'],
  [{ name: '10K', date: new Date(2027, 0, 11) }, 'Race day can’t be in the past'],
  [{ name: '10K', date: new Date(2028, 0, 14) }, 'Race day must be within a year'],
])('%j fails with %p', (values, expectedMessage) => {
  expect(schema.safeParse(values).error.issues[0].message).toBe(expectedMessage);
});
