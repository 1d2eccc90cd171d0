import { expect, test } from './support/fixtures';
import { completeOnboarding, fillOnboarding } from './support/onboarding';

test.beforeEach(({ app }) => app.open());

test('acceptance check 1: onboarding with FTP 250 leads to an empty Today with zero load', async ({
  app,
}) => {
  await completeOnboarding(app, { numbers: { 'FTP (optional)': '250' } });
  await expect(app.getByText('Add or import activities to see your load.')).toBeVisible();
  await expect(app.getByText('0.0')).toHaveCount(3);
});

test('acceptance check 11: FTP 700 blocks the save', async ({ app }) => {
  await fillOnboarding(app, { numbers: { 'FTP (optional)': '700' } });
  await app.tapButton('Continue');
  await expect(app.getByText('FTP must be 50–600 W')).toBeVisible();
  await expect(app.getByText('Your numbers')).toBeVisible();
});

test('the answers of onboarding are in Settings after a reload', async ({ app }) => {
  await fillOnboarding(app, { sports: ['Run', 'Swim'], numbers: { Weight: '160,5' } });
  await app.getByText('lb, mi').tap();
  await app.tapButton('Continue');
  await app.tapButton('Connect health data');
  await app.openTab('Settings');
  await app.open();
  await app.openTab('Settings');
  await expect(app.getByText(/^Run, Swim · 160\.5\slb$/)).toBeVisible();
  await expect(app.getByText('Apple Health · Connected')).toBeVisible();
});
