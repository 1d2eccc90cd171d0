import { buildTestStream } from '../test/builders';
import { openActivity, openEditForm, openManualForm } from './support/activitySteps';
import { expect, test } from './support/fixtures';

test('acceptance check 2: a manual hour at 250 W with FTP 250 has TSS 100.0 and IF 1.00', async ({ app }) => {
  await app.openOnboarded();
  await openManualForm(app);
  await app.fillFields({ 'Duration, hours': '1', 'Average power': '250' });
  await app.tapButton('Save');
  await openActivity(app, /^Morning ride, Tuesday 12 January/);
  await expect(app.getByLabel('TSS · from power: 100.0')).toBeVisible();
  await expect(app.getByLabel('Intensity (IF): 1.00')).toBeVisible();
});

test('an imperial distance is typed and shown in miles', async ({ app, page }) => {
  await app.openOnboarded({ profile: { units: 'imperial' } });
  await openManualForm(app);
  await page.getByRole('radio', { name: 'Run' }).tap();
  await app.fillFields({ 'Duration, minutes': '50', Distance: '6,25', 'Average HR': '150' });
  await app.tapButton('Save');
  await expect(app.getByText('50:00 · 6.3 mi · 8:00 /mi')).toBeVisible();
});

test('an edit shows on the detail screen', async ({ app }) => {
  await app.openOnboarded();
  await app.addActivities({ avgPowerW: 250 });
  await openEditForm(app, /^Morning ride/);
  await app.fillFields({ 'Average power': '200' });
  await app.tapButton('Save');
  await expect(app.getByLabel('TSS · from power: 64.0')).toBeVisible();
});

test('switching off power scores an imported ride by heart rate', async ({ app, page }) => {
  await app.openOnboarded();
  await app.addActivities({
    source: 'fit',
    externalKey: 'ride',
    stream: buildTestStream(3600, { powerW: 900, hr: 153 }),
  });
  await openEditForm(app, /^Morning ride/);
  await page.getByRole('switch', { name: 'Use power' }).tap();
  await app.tapButton('Save');
  await expect(app.getByLabel('TSS · from heart rate: 81.0')).toBeVisible();
});

test('Cancel asks before it discards typed text', async ({ app, page }) => {
  await app.openOnboarded();
  await openManualForm(app);
  await app.fillFields({ Notes: 'Windy' });
  await app.tapButton('Cancel');
  await app.tapButton('Keep editing');
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Windy');
  await app.tapButton('Cancel');
  await app.tapButton('Discard');
  await expect(app.getByText('No activities yet')).toBeVisible();
});
