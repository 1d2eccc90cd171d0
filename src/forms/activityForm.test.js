import { buildActivity, buildProfile, buildThreshold } from '../../test/builders';
import { buildActivityValues, evaluateActivityForm, getDefaultStart } from './activityForm';

const NOW = new Date(2027, 0, 12, 7, 12, 30);
const ONE_HOUR = { hours: '1', minutes: '', seconds: '' };
const THRESHOLDS = [
  buildThreshold({ effectiveFrom: '2000-01-01', ftpW: 200 }),
  buildThreshold({ effectiveFrom: '2027-01-01', runThresholdPaceSecPerKm: 300 }),
];

function evaluateEdits(edits, { activity = null, units = 'metric', powerSampleCount = null } = {}) {
  const formData = { activity, powerSampleCount, profile: buildProfile({ units }), thresholds: THRESHOLDS };
  return evaluateActivityForm({ ...buildActivityValues(formData, NOW), ...edits }, formData, NOW);
}

function evaluateEntry(edits) {
  return evaluateEdits({ duration: ONE_HOUR, ...edits });
}

describe('a new entry', () => {
  test.each([
    [{ avgPower: '250', avgHr: '153' }, 'power', 100],
    [{ avgHr: '153' }, 'hr', 81],
    [{ sport: 'run', distance: '10' }, 'pace', 69.4],
    [{ rpe: 7 }, 'rpe', 49],
  ])('of %j is scored by %s as %d', (edits, tssSource, expectedTss) => {
    expect(evaluateEntry(edits).stress).toMatchObject({ tssSource, tss: expect.closeTo(expectedTss, 1) });
  });

  test('is scored with the threshold of its start date', () => {
    expect(evaluateEntry({ avgPower: '250', start: new Date(2026, 11, 31, 10) }).stress.tss).toBe(156.25);
  });

  test('has no TSS until it has a duration', () => {
    expect(evaluateEdits({ avgPower: '250' }).stress).toBeNull();
  });

  test.each([
    [{ duration: { seconds: '59' } }, { duration: 'Duration must be 1 min–24 h' }],
    [{ duration: { hours: '24', seconds: '1' } }, { duration: 'Duration must be 1 min–24 h' }],
    [{ start: new Date(2027, 0, 12, 7, 13) }, { start: 'Start can’t be in the future' }],
    [{ start: new Date(1999, 11, 31) }, { start: 'Start can’t be before the year 2000' }],
    [{ avgHr: '300' }, { avgHr: 'Average HR must be 30–230 bpm' }],
    [{ avgPower: '2500' }, { avgPower: 'Average power must be 10–1500 W' }],
    [{ distance: '320' }, { distance: 'That would be 320.0\u00A0km/h. Check the distance and duration.' }],
    [{ notes: 'x'.repeat(5012) }, { notes: 'Notes can be up to 5,000 characters. Remove 12.' }],
  ])('reports invalid input %#', (edits, expectedErrors) => {
    expect(evaluateEntry({ rpe: 5, ...edits }).errors).toEqual(expectedErrors);
  });

  test('requires RPE when its power has no threshold for the sport', () => {
    expect(Object.keys(evaluateEntry({ sport: 'run', avgPower: '300' }).errors)).toEqual(['rpe']);
  });

  test('starts its duration before now by default', () => {
    expect(getDefaultStart(NOW, { minutes: '45' })).toEqual(new Date(2027, 0, 12, 6, 27));
  });
});

describe('an edit', () => {
  const manualRun = buildActivity({
    sport: 'run',
    distanceM: 10_000.4,
    avgPowerW: 301.6,
    avgHr: 150,
    startAt: '2027-01-11T10:00:41.250Z',
  });
  const importedRide = buildActivity({
    source: 'fit',
    distanceM: 40_000,
    avgPowerW: 240,
    normPowerW: 250,
    tssSource: 'power',
  });

  test.each(['metric', 'imperial'])('of nothing changes nothing in %s units', (units) => {
    expect(evaluateEdits({}, { activity: manualRun, units }).changes).toEqual({});
  });

  test('of the sport keeps the stored distance of a manual entry', () => {
    const { changes } = evaluateEdits({ sport: 'swim', distance: '10000' }, { activity: manualRun });
    expect(changes).toEqual({ sport: 'swim' });
  });

  test('of the sport keeps the stored distance of an imported activity', () => {
    expect(evaluateEdits({ sport: 'swim' }, { activity: importedRide }).changes).toEqual({ sport: 'swim' });
  });

  test('that switches off the only sensor requires RPE', () => {
    const { errors } = evaluateEdits({ usesPower: false }, { activity: importedRide });
    expect(Object.keys(errors)).toEqual(['rpe']);
  });

  test('of the RPE is valid when merged notes exceed the length limit', () => {
    const activity = { ...importedRide, notes: 'x'.repeat(6000) };
    expect(evaluateEdits({ rpe: 5 }, { activity }).errors).toEqual({});
  });

  test('of the notes leaves an unrated import unrated', () => {
    const activity = buildActivity({ source: 'health', tssSource: 'rpe' });
    expect(evaluateEdits({ notes: 'Windy' }, { activity }).errors).toEqual({});
  });

  test('is not scored by a power stream that covers under half of the ride', () => {
    const { stress } = evaluateEdits({ rpe: 5 }, { activity: importedRide, powerSampleCount: 600 });
    expect(stress).toMatchObject({ tssSource: 'rpe', tss: 25 });
  });
});
