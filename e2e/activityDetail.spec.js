import { buildLaps, buildRecording } from '../test/buildRecording';
import { openActivity } from './support/activitySteps';
import { expect, test } from './support/fixtures';

async function addAndOpenActivity(app, activity, athlete) {
  await app.openOnboarded(athlete);
  await app.addActivities(activity);
  await openActivity(app);
}

test('a tap on the timeline reads every channel at that moment', async ({ app }) => {
  const inFirstQuarter = (first, later) => (second) => (second < 900 ? first : later);
  const columns = { powerW: inFirstQuarter(150, 250), hr: inFirstQuarter(120, 160), speedMps: 10, altM: 300 };
  await addAndOpenActivity(app, buildRecording(columns));
  const timeline = app.getByLabel(/^Timeline/);
  await timeline.tap({ position: { x: 30, y: 40 } });
  await expect(timeline).toHaveAttribute(
    'aria-valuetext',
    /Power 150\sW, Heart rate 120\sbpm, Speed 36\.0\skm\/h, Elevation 300\sm$/,
  );
});

test('a steady hour shows its work and decoupling', async ({ app }) => {
  await addAndOpenActivity(app, buildRecording({ powerW: 200, hr: (second) => (second < 1800 ? 144 : 150) }));
  await expect(app.getByLabel('Work: 720 kJ')).toBeVisible();
  await expect(app.getByLabel('Decoupling: 4.0 %')).toBeVisible();
});

test('a manual entry has no timeline, laps, decoupling or power curve', async ({ app }) => {
  await addAndOpenActivity(app, { avgPowerW: 250 });
  await expect(app.getByText('Added by hand')).toBeVisible();
  await expect(app.getByText(/^(Timeline|Laps|Decoupling|Power curve)$/)).toHaveCount(0);
});

test('the last of 300 laps can be reached', async ({ app }) => {
  await addAndOpenActivity(app, buildRecording({ powerW: 200 }, { laps: buildLaps(300, { movingSec: 12 }) }));
  await app.tapButton('Show all 300 laps');
  await expect(async () => {
    await app
      .getByLabel(/^Lap \d/)
      .last()
      .scrollIntoViewIfNeeded();
    await expect(app.getByLabel(/^Lap 300:/)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('setting the missing FTP brings the power zones', async ({ app, page }) => {
  await addAndOpenActivity(app, buildRecording({ powerW: 200 }), { threshold: { ftpW: null } });
  await app.tapButton('Set FTP');
  await page.getByRole('textbox', { name: /^(Cycling )?FTP/ }).fill('250');
  await app.tapButton(/^Save/);
  await expect(app.getByLabel('Power Z3 Tempo: 1:00:00, 100%')).toBeVisible();
});

test('rating the effort gives an unrated activity its TSS', async ({ app, page }) => {
  await addAndOpenActivity(app, buildRecording({ speedMps: 8 }));
  await app.tapButton('Rate your effort');
  await page.getByRole('radio', { name: /^7 of 10/ }).tap();
  await expect(app.getByLabel('TSS · from effort: 49.0')).toBeVisible();
});

test('an activity that is replaced while open says so', async ({ app }) => {
  await addAndOpenActivity(app, buildRecording({ hr: 140 }));
  await app.addActivities(buildRecording({ powerW: 200 }, { externalKey: 'head-unit' }));
  await expect(app.getByText('This activity is no longer here')).toBeVisible();
});
