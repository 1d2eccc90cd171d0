import { buildProfile, buildThreshold } from '../../test/builders';
import { listFieldErrors } from '../../test/listFieldErrors';
import {
  applyThresholdEdits,
  createThresholdDraft,
  createThresholdSchema,
  formatThresholdInputs,
} from './thresholdForm';

const TODAY = '2027-01-12';
const THRESHOLDS = [
  buildThreshold({ id: '1', effectiveFrom: '2000-01-01', ftpW: 240 }),
  buildThreshold({
    id: '2',
    effectiveFrom: '2026-12-01',
    runThresholdPaceSecPerKm: 271.4,
    runFtpW: 300,
    swimThresholdPaceSecPer100m: 103,
  }),
  buildThreshold({ id: '3', effectiveFrom: '2027-01-13', ftpW: 265 }),
];

function openForm({ thresholdId, units = 'metric' } = {}) {
  const draft = createThresholdDraft(THRESHOLDS, thresholdId, TODAY);
  const schema = createThresholdSchema({
    draft,
    thresholds: THRESHOLDS,
    profile: buildProfile({ units }),
    today: TODAY,
  });
  const buildInputs = (edits) => ({ ...formatThresholdInputs(draft, units), ...edits });
  return {
    listErrors: (edits) => listFieldErrors(schema, buildInputs(edits)),
    submitEdits: (edits) =>
      applyThresholdEdits({ draft, units }, schema.parse(buildInputs(edits)), buildInputs(edits)),
  };
}

test.each([
  ['ftpW', '700', 'FTP must be 50–600 W'],
  ['runFtpW', '49', 'Run FTP must be 50–600 W'],
  ['thresholdHr', '99', 'Threshold HR must be 100–220 bpm'],
  ['thresholdHr', '230', 'Threshold HR must be 100–220 bpm'],
  ['thresholdHr', '190', 'Threshold HR must be below your max HR (190 bpm)'],
  ['runThresholdPaceSecPerKm', { minutes: '1', seconds: '59' }, 'Run pace must be 2:00–15:00 /km'],
  ['swimThresholdPaceSecPer100m', { minutes: '5', seconds: '1' }, 'Swim pace must be 0:45–5:00 /100 m'],
  ['effectiveFrom', new Date(2027, 0, 14), 'Date can’t be in the future'],
  ['effectiveFrom', new Date(1999, 11, 31), 'Date must be in 2000 or later'],
  ['effectiveFrom', new Date(2026, 11, 1), 'Another entry starts on this date. Edit that one instead.'],
])('%s %j fails with %p', (name, input, expectedMessage) => {
  expect(openForm().listErrors({ [name]: input })[0]).toEqual([name, expectedMessage]);
});

test('the pace limits are stated in imperial units', () => {
  const errors = openForm({ units: 'imperial' }).listErrors({
    runThresholdPaceSecPerKm: { minutes: '3', seconds: '' },
  });
  expect(errors).toEqual([['runThresholdPaceSecPerKm', 'Run pace must be 3:13–24:08 /mi']]);
});

test('a new threshold starts today with the values in effect', () => {
  expect(openForm().submitEdits({})).toEqual({ ...THRESHOLDS[1], id: null, effectiveFrom: '2027-01-12' });
});

describe.each(['metric', 'imperial'])('in %s units', (units) => {
  test.each(THRESHOLDS)('an unedited form keeps the threshold from $effectiveFrom', (threshold) => {
    expect(openForm({ thresholdId: threshold.id, units }).submitEdits({})).toEqual(threshold);
  });
});

test('a swim pace of 1:30 per 100 yd is stored as 98.43 s per 100 m', () => {
  const threshold = openForm({ units: 'imperial' }).submitEdits({
    swimThresholdPaceSecPer100m: { minutes: '1', seconds: '30' },
  });
  expect(threshold.swimThresholdPaceSecPer100m).toBeCloseTo(98.43);
});

test('a run pace typed per mile reads back to the second', () => {
  const pace = { minutes: '8', seconds: '2' };
  const threshold = openForm({ units: 'imperial' }).submitEdits({ runThresholdPaceSecPerKm: pace });
  expect(formatThresholdInputs(threshold, 'imperial').runThresholdPaceSecPerKm).toEqual(pace);
});

test('a cleared pace is stored as null', () => {
  const threshold = openForm().submitEdits({ runThresholdPaceSecPerKm: { minutes: '', seconds: '' } });
  expect(threshold.runThresholdPaceSecPerKm).toBeNull();
});
