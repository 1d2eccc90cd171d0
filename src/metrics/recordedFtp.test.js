import { addDaysToDate } from '../utils/dates';
import { listRecordedFtpChanges } from './recordedFtp';

const FROM_START = { effectiveFrom: '2000-01-01', ftpW: 250 };

/** Lists `[effectiveFrom, ftpW]` for daily activities from 1 March 2026 that record `ftpValues`. */
function listOffers(
  ftpValues,
  { thresholds = [FROM_START], profileDate = '2026-01-01', sport = 'ride' } = {},
) {
  const activities = ftpValues.map((recordedFtpW, index) => {
    const localDate = addDaysToDate('2026-03-01', index);
    return { id: localDate, sport, localDate, startAt: `${localDate}T10:00:00.000Z`, recordedFtpW };
  });
  const changes = listRecordedFtpChanges(activities.reverse(), thresholds, profileDate);
  return changes.map(({ effectiveFrom, ftpW }) => [effectiveFrom, ftpW]);
}

test('each settled value is offered from its first ride', () => {
  expect(listOffers([220, 220, 220, 235, 235, 235])).toEqual([
    ['2026-03-01', 220],
    ['2026-03-04', 235],
  ]);
});

test.each([
  ['match the history', [250, 250, 250]],
  ['differ by under 2%', [253, 253, 253]],
  ['differ on one ride', [250, 250, 200, 250, 250, 250]],
  ['differ on the last ride only', [250, 250, 250, 200]],
  ['alternate between two devices', [250, 200, 250, 200, 250, 200, 250]],
  ['come from a second device for a few days', [250, 250, 250, 200, 200, 200, 250, 250, 250]],
  ['are missing or outside 50–600 W', [null, 20, 20, 900, 900]],
])('nothing is offered when the recorded values %s', (_, ftpValues) => {
  expect(listOffers(ftpValues)).toEqual([]);
});

test('the threshold power of runs is not offered as FTP', () => {
  expect(listOffers([320, 320, 320], { sport: 'run' })).toEqual([]);
});

test('a value is offered to an athlete without an FTP', () => {
  const thresholds = [{ ...FROM_START, ftpW: null }];
  expect(listOffers([220, 220], { thresholds, profileDate: '2027-01-12' })).toEqual([['2026-03-01', 220]]);
});

test('an older value is followed by the FTP that was entered at onboarding', () => {
  expect(listOffers([220, 220], { profileDate: '2027-01-12' })).toEqual([
    ['2026-03-01', 220],
    ['2027-01-12', 250],
  ]);
});

test('a threshold that the athlete added is not overridden by an unchanged device', () => {
  const thresholds = [FROM_START, { effectiveFrom: '2026-03-03', ftpW: 270 }];
  expect(listOffers([250, 250, 250, 250, 250, 250], { thresholds })).toEqual([]);
});

test('accepted changes are not offered again', () => {
  const thresholds = [
    FROM_START,
    { effectiveFrom: '2026-03-01', ftpW: 220 },
    { effectiveFrom: '2027-01-12', ftpW: 250 },
  ];
  expect(listOffers([220, 220], { thresholds, profileDate: '2027-01-12' })).toEqual([]);
});
