import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { pressButton } from '../../test/formActions';
import { renderOnboardedApp } from '../../test/renderApp';
import { seedToday } from '../../test/seedToday';
import {
  buildCalibratedSamples,
  buildDailyRides,
  buildNightSamples,
  buildRide,
  READY_NIGHT,
  REST_NIGHT,
} from '../../test/todayFixtures';
import { saveRace } from '../services/race/race';

const READY_SAMPLES = buildCalibratedSamples(READY_NIGHT);

function renderToday(seed) {
  return renderOnboardedApp((context) => seedToday(context, seed));
}

test('without data it shows the empty state and a zero load', async () => {
  await renderToday({});
  expect(await screen.findByText('Add or import activities to see your load.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fitness CTL: 0.0')).toBeOnTheScreen();
});

test('with health data but no activity it shows recovery and a workout', async () => {
  await renderToday({ samples: READY_SAMPLES });
  expect(await screen.findByText('Ready')).toBeOnTheScreen();
  expect(screen.getByText('Z4 intervals · 2 × 3 min')).toBeOnTheScreen();
});

test('HRV without a baseline shows its count of nights', async () => {
  await renderToday({ samples: buildNightSamples([READY_NIGHT, READY_NIGHT, READY_NIGHT]) });
  expect(await screen.findByText('Calibrating 2 of 3 nights')).toBeOnTheScreen();
});

test('a load metric is spoken with its change from yesterday', async () => {
  await renderToday({ activities: [buildRide(1)] });
  expect(await screen.findByLabelText('Form TSB: −11.9, down 11.9 from yesterday')).toBeOnTheScreen();
});

test('a tap on a load metric explains it', async () => {
  await renderToday({});
  await pressButton('Fatigue ATL: 0.0');
  expect(await screen.findByText('Fatigue (ATL)')).toBeOnTheScreen();
});

test('the overtraining warning says that fitness is calibrating', async () => {
  await renderToday({ activities: buildDailyRides(5) });
  expect(await screen.findByText(/still calibrating \(5 of 42 days\)/)).toBeOnTheScreen();
});

test('an activity that reaches the target shows the day as done, with the load after it', async () => {
  await renderToday({ activities: [buildRide(0)] });
  expect(await screen.findByText('Done for today')).toBeOnTheScreen();
  expect(screen.getByText('After today’s training')).toBeOnTheScreen();
});

test('a break of more than 14 days names the date of the last activity', async () => {
  await renderToday({ activities: [buildRide(15)] });
  expect(await screen.findByText('No activities since 28 Dec 2026')).toBeOnTheScreen();
});

test('unrated activities are counted', async () => {
  await renderToday({ activities: [buildRide(2, null), buildRide(1, null)] });
  expect(await screen.findByText('2 unrated activities')).toBeOnTheScreen();
});

test('a rest day can be taken off', async () => {
  await renderToday({ samples: buildCalibratedSamples(REST_NIGHT) });
  await pressButton('Take the day off');
  expect(await screen.findByText('Day off')).toBeOnTheScreen();
});

test('a failed sync is reported and keeps the score', async () => {
  await renderOnboardedApp(async (context) => {
    await seedToday(context, { samples: READY_SAMPLES });
    context.healthSource.setState('failing');
  });
  expect(await screen.findByText('Health sync failed')).toBeOnTheScreen();
  expect(screen.getByText('Ready')).toBeOnTheScreen();
});

test('pull to refresh syncs a new night', async () => {
  const context = await renderToday({ samples: READY_SAMPLES });
  await screen.findByRole('button', { name: 'Refresh health data', busy: false });
  context.healthSource.addSamples(buildCalibratedSamples(REST_NIGHT));
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  expect(await screen.findByText('Z1 30 min or a day off')).toBeOnTheScreen();
});

test('race day replaces the workout', async () => {
  await renderOnboardedApp(async (context) => {
    await seedToday(context, { samples: READY_SAMPLES });
    await saveRace(context, { name: 'Spring 10K', date: '2027-01-12' });
  });
  expect(await screen.findByText('Race day')).toBeOnTheScreen();
  expect(screen.queryByText('Today’s workout')).not.toBeOnTheScreen();
});

test('race day stops advising a warm-up once the race is recorded', async () => {
  await renderOnboardedApp(async (context) => {
    await seedToday(context, { activities: [buildRide(0)] });
    await saveRace(context, { name: 'Fondo', date: '2027-01-12' });
  });
  expect(await screen.findByText('100 TSS today. Well done.')).toBeOnTheScreen();
});

test('the day before a race does not advise a ready athlete to go hard', async () => {
  await renderOnboardedApp(async (context) => {
    await seedToday(context, { samples: READY_SAMPLES, activities: [buildRide(60)] });
    await saveRace(context, { name: 'Fondo', date: '2027-01-13' });
  });
  await screen.findByText('Ready');
  expect(screen.queryByText(/hard/)).not.toBeOnTheScreen();
});

test('a load warning hides the advice to go hard', async () => {
  await renderToday({ samples: READY_SAMPLES, activities: [buildRide(1)] });
  await screen.findByText('Risk of overtraining');
  expect(screen.queryByText(/go hard/)).not.toBeOnTheScreen();
});

test('the recovery breakdown shows the points and weight of an input', async () => {
  await renderToday({ samples: buildCalibratedSamples({ hrvMs: 60, sleepMin: 240 }) });
  await pressButton(/^Recovery/);
  expect(await screen.findByText('21.4 of 42.9 points')).toBeOnTheScreen();
});

test('the recovery breakdown lists the morning values that exist', async () => {
  await renderToday({ samples: READY_SAMPLES });
  await pressButton(/^Recovery/);
  expect(await screen.findByLabelText('HRV baseline: 60 ms')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Resting HR:/)).toBeNull();
});

test('the workout opens its steps with targets in watts', async () => {
  await renderToday({ activities: [buildRide(1)] });
  await pressButton(/^Today’s workout/);
  expect(await screen.findByText('150–175 W')).toBeOnTheScreen();
});
