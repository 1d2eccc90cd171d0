import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildLaps, buildRecording } from '../../test/buildRecording';
import { readTable } from '../../test/createTestContext';
import { pressButton } from '../../test/formActions';
import { renderActivityDetail } from '../../test/renderActivityDetail';

const RIDE_COLUMNS = { powerW: 200, hr: 140, speedMps: 8, altM: 100 };
const buildRide = (options) => buildRecording(RIDE_COLUMNS, options);
const buildRun = (options) => buildRecording({ speedMps: 4, hr: 153 }, { sport: 'run', ...options });
const buildRunWithStop = (stopSec) =>
  buildRecording({ speedMps: (second) => (second === stopSec ? 0 : 4) }, { sport: 'run' });

function expectLabels(...labels) {
  for (const label of labels) expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

describe('summary', () => {
  test('a ride shows its power, speed and work', async () => {
    await renderActivityDetail([buildRide()]);
    expectLabels(
      'TSS · from power: 64.0',
      'Normalised: 200 W',
      'Intensity (IF): 0.80',
      'Avg speed: 28.8 km/h',
      'Work: 720 kJ',
      'VO₂max est.: 37.9',
      'Decoupling: 0.0 %',
    );
  });

  test('a run shows its pace in imperial units', async () => {
    await renderActivityDetail([buildRun()], { profile: { units: 'imperial' } });
    expectLabels('Distance: 8.9 mi', 'Avg pace: 6:42 /mi', 'TSS · from heart rate: 81.0');
  });

  test('elapsed time shows when it exceeds moving time by a minute', async () => {
    await renderActivityDetail([buildRide({ durationSec: 3660 })]);
    expectLabels('Elapsed time: 1:01:00');
  });

  test('a tap on a metric explains it', async () => {
    await renderActivityDetail([buildRide()]);
    await pressButton('Normalised: 200 W');
    expect(await screen.findByText('Normalised power (NP)')).toBeOnTheScreen();
  });

  test('an unrated activity asks for a rating in place of a TSS', async () => {
    await renderActivityDetail([buildRecording({ speedMps: 8 })]);
    expect(screen.getByRole('button', { name: 'Rate your effort' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^TSS/)).toBeNull();
  });

  test('an unrated run leads to the threshold pace that would score it', async () => {
    await renderActivityDetail([buildRecording({ speedMps: 4 }, { sport: 'run' })]);
    await pressButton('Or set a threshold pace');
    expect(await screen.findByRole('heading', { name: 'Edit thresholds' })).toBeOnTheScreen();
  });
});

describe('timeline', () => {
  test('a screen reader step moves the one cursor of all channels', async () => {
    await renderActivityDetail([
      buildRecording({ powerW: (second) => (second < 1830 ? 200 : 300), hr: 140 }),
    ]);
    const chart = screen.getByLabelText('Timeline of power, heart rate over 1 h 00 min');
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(chart).toHaveAccessibilityValue({ text: '31:00: Power 300\u00A0W, Heart rate 140\u00A0bpm' });
  });

  test('a ride over two hours explains its averaged lines', async () => {
    await renderActivityDetail([buildRide({ movingSec: 7201 })]);
    expect(screen.getByText(/Solid lines show the 3-minute average/)).toBeOnTheScreen();
  });

  test('a stop has no pace', async () => {
    await renderActivityDetail([buildRunWithStop(1860)]);
    const chart = screen.getByLabelText(/^Timeline/);
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(chart).toHaveAccessibilityValue({ text: '31:00: Pace no data' });
  });

  test('the cursor starts after a gap in the middle', async () => {
    await renderActivityDetail([buildRunWithStop(1800)]);
    expect(screen.getByLabelText(/^Timeline/)).toHaveAccessibilityValue({
      text: '30:01: Pace 4:10\u00A0/km',
    });
  });
});

describe('zones', () => {
  test('each row names its time and share', async () => {
    await renderActivityDetail([buildRide()]);
    expectLabels('Power Z3 Tempo: 1:00:00, 100%', 'Heart rate Z2 Endurance: 1:00:00, 100%');
  });

  test('time without samples has its own row', async () => {
    await renderActivityDetail([buildRecording({ powerW: (second) => (second < 2700 ? 200 : null) })]);
    expectLabels('Power Z3 Tempo: 45:00, 75%', 'Power No data: 15:00, 25%');
  });

  test('switched-off power is given as the reason for its missing chart', async () => {
    await renderActivityDetail([buildRide()], { changes: { isPowerIgnored: true } });
    expect(screen.getByText('You switched off power for this activity.')).toBeOnTheScreen();
  });

  test.each([
    ['no FTP', buildRide(), /^Power zones need your FTP/],
    ['no sensor', buildRecording({ powerW: 200 }), 'No heart rate was recorded for this activity.'],
    ['no run FTP', buildRecording({ powerW: 300 }, { sport: 'run' }), /its zones need a run FTP/],
    ['a manual entry', { avgPowerW: 200, rpe: 5 }, /by hand, so it has no recording/],
    ['an average only', { source: 'health', externalKey: 'a', avgHr: 140 }, /average heart rate only/],
  ])('%s is given as the reason for a missing chart', async (_, activity, expectedText) => {
    await renderActivityDetail([activity], { threshold: { ftpW: null } });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('laps', () => {
  test('a ride lap shows power', async () => {
    await renderActivityDetail([buildRide({ laps: buildLaps(2) })]);
    expectLabels('Lap 2: Time 5:00, Distance 2.50 km, Power 200 W, HR 140 bpm');
  });

  test('a run lap shows pace', async () => {
    await renderActivityDetail([buildRun({ laps: buildLaps(2, { distanceM: 1000 }) })]);
    expectLabels('Lap 1: Time 5:00, Distance 1.00 km, Pace 5:00 /km, HR 140 bpm');
  });

  test('the detail renders 12 of 400 laps', async () => {
    await renderActivityDetail([buildRide({ laps: buildLaps(400) })]);
    expect(screen.getAllByLabelText(/^Lap \d/)).toHaveLength(12);
  });

  test('the remaining laps open on their own screen', async () => {
    await renderActivityDetail([buildRide({ laps: buildLaps(400) })]);
    await pressButton('Show all 400 laps');
    expect(await screen.findByLabelText(/^Lap 13:/)).toBeOnTheScreen();
  });
});

describe('best efforts', () => {
  test('the first ride has no new best', async () => {
    await renderActivityDetail([buildRide()]);
    expectLabels('5 min, this ride: 200 W', '5 min, previous 90 days: no effort');
    expect(screen.queryByText(/^New .* best$/)).toBeNull();
  });

  test('a new best says what it beats', async () => {
    await renderActivityDetail([buildRecording({ powerW: 180 }, { date: '2027-01-05' }), buildRide()]);
    expect(screen.getByText('Power for 5 s to 1 h')).toBeOnTheScreen();
    expect(screen.getByText('Better than every earlier ride')).toBeOnTheScreen();
  });

  test('the curve switches to W/kg', async () => {
    await renderActivityDetail([buildRide()]);
    await userEvent.press(screen.getByRole('radio', { name: 'W/kg' }));
    expect(await screen.findByLabelText('5 min, this ride: 2.86 W/kg')).toBeOnTheScreen();
  });

  test('a reference time opens its run', async () => {
    await renderActivityDetail([buildRun({ date: '2027-01-05' }), buildRun()]);
    await pressButton('5 km, previous 90 days: 20:50, 5 Jan');
    expect(await screen.findByText('Tuesday 5 January · 10:00')).toBeOnTheScreen();
  });
});

test('Delete removes the activity after a confirmation', async () => {
  const context = await renderActivityDetail([buildRide()]);
  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByText('Delete this activity?');
  await pressButton('Delete');
  await screen.findByText('Activity deleted');
  expect(await readTable(context, 'Activity')).toEqual([]);
});
