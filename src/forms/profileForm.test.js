import { buildProfile, buildThreshold } from '../../test/builders';
import { listFieldErrors } from '../../test/listFieldErrors';
import { buildProfileChanges, createProfileSchema, formatProfileInputs } from './profileForm';

const THRESHOLDS = [buildThreshold({ thresholdHr: 174 }), buildThreshold({ thresholdHr: 170 })];

function submitEdits(profile, edits) {
  const inputs = { ...formatProfileInputs(profile), ...edits };
  return buildProfileChanges(profile, createProfileSchema(profile, THRESHOLDS).parse(inputs), inputs);
}

test.each([
  ['sports', [], 'Choose at least one sport'],
  ['maxHr', '174', 'Max HR must be greater than threshold HR (174 bpm)'],
  ['maxHr', '', 'Max HR is required'],
  ['restingHr', '101', 'Resting HR must be 30–100 bpm'],
  ['weightKg', '441', 'Weight must be 66.1–440.9 lb'],
])('%s %p fails with %p', (name, input, expectedMessage) => {
  const profile = buildProfile({ units: 'imperial' });
  const inputs = { ...formatProfileInputs(profile), [name]: input };
  expect(listFieldErrors(createProfileSchema(profile, THRESHOLDS), inputs)).toEqual([
    [name, expectedMessage],
  ]);
});

test.each(['metric', 'imperial'])('an unedited %s form changes nothing', (units) => {
  expect(submitEdits(buildProfile({ units, weightKg: 72.574779, startingWeeklyHours: 7.333 }), {})).toEqual(
    {},
  );
});

test('only the edited field is written', () => {
  expect(submitEdits(buildProfile({ units: 'imperial' }), { restingHr: '47' })).toEqual({ restingHr: 47 });
});

test('clearing the weekly hours removes the starting fitness', () => {
  expect(submitEdits(buildProfile({ startingWeeklyHours: 8 }), { startingWeeklyHours: '' })).toEqual({
    startingWeeklyHours: null,
  });
});
