import { mergeWellnessInputs, summarizeHealthSamples } from './wellness';

// An hour is counted from midnight on 12 January, so -1 is 23:00 on the day before.
function buildSample(metric, value, startHour, endHour = startHour) {
  const [startAt, endAt] = [startHour, endHour].map((hour) =>
    new Date(2027, 0, 12, 0, hour * 60).toISOString(),
  );
  return { metric, value, startAt, endAt };
}

function buildSleep(startHour, endHour) {
  return buildSample('sleep', null, startHour, endHour);
}

function summarizeDay(samples) {
  return summarizeHealthSamples(samples).get('2027-01-12');
}

test('sleep that two apps wrote counts once', () => {
  expect(summarizeDay([buildSleep(-1, 5), buildSleep(-1, 5)]).sleepMin).toBe(360);
});

test('an interval that ends before midnight belongs to the wake date of its night', () => {
  expect(summarizeDay([buildSleep(-2, -0.5), buildSleep(0, 6)]).sleepMin).toBe(450);
});

test('a nap on the previous afternoon does not count', () => {
  expect(summarizeDay([buildSleep(-9, -8), buildSleep(-1, 6)]).sleepMin).toBe(420);
});

test('HRV is the mean of the samples taken during the night', () => {
  const hrvSamples = [
    buildSample('hrvSdnn', 50, -0.5),
    buildSample('hrvSdnn', 70, 3),
    buildSample('hrvSdnn', 20, 9),
  ];
  expect(summarizeDay([buildSleep(-1, 6), ...hrvSamples]).hrvMs).toBe(60);
});

test('HRV falls back to the morning samples', () => {
  expect(summarizeDay([buildSample('hrvSdnn', 55, 7), buildSample('hrvSdnn', 20, 15)]).hrvMs).toBe(55);
});

test('SDNN and RMSSD of one day are not mixed', () => {
  const day = summarizeDay([buildSample('hrvSdnn', 60, 7), buildSample('hrvRmssd', 35, 7)]);
  expect(day).toMatchObject({ hrvMs: 35, hrvKind: 'rmssd' });
});

test('a typed value wins over a synced one', () => {
  const synced = { hrvMs: 60, hrvKind: 'sdnn', sleepMin: 400 };
  expect(mergeWellnessInputs('2027-01-12', synced, { hrvMs: 48, sleepMin: null })).toMatchObject({
    hrvMs: 48,
    hrvKind: 'typed',
    sleepMin: 400,
  });
});
