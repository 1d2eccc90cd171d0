import { advanceLoad, computeStartingLoad, listLoadWarnings } from './dailyLoad';

test('advanceLoad moves CTL by 1/42 and ATL by 1/7, and takes TSB from the previous day', () => {
  expect(advanceLoad({ ctl: 58, atl: 65 }, 100)).toEqual({ tss: 100, ctl: 59, atl: 70, tsb: -7 });
});

test('10 weekly hours start CTL and ATL at 70', () => {
  expect(computeStartingLoad(10)).toEqual({ ctl: 70, atl: 70 });
});

test.each([
  [{ ctl: 80, atl: 110, tsb: -30 }, []],
  [{ ctl: 80, atl: 111, tsb: -31 }, ['highFatigue']],
  [{ ctl: 20, atl: 30, tsb: -10 }, []],
  [{ ctl: 20, atl: 31, tsb: -11 }, ['overtraining']],
  [{ ctl: 0, atl: 0, tsb: 0 }, []],
])('the warnings of %j are %j', (load, expectedWarnings) => {
  expect(listLoadWarnings(load)).toEqual(expectedWarnings);
});
