import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('onboarding', async ({ app, page }) => {
  await app.open();
  await app.tapButton('Get started');
  await captureScreen(page, 'onboarding-welcome-invalid');
  await app.getByLabel('Ride').tap();
  await app.getByLabel('Run').tap();
  await captureScreen(page, 'onboarding-welcome');

  await app.tapButton('Get started');
  await captureScreen(page, 'onboarding-numbers-empty');
  await app.tapButton('Don’t know your threshold HR?');
  await captureScreen(page, 'onboarding-numbers-help');
  await app.tapButton('Close');
  await app.fillFields({
    'FTP (optional)': '700',
    Weight: '72',
    'Threshold HR': '168',
    'Max HR': '160',
    'Resting HR': '48',
  });
  await app.tapButton('Continue');
  await captureScreen(page, 'onboarding-numbers-invalid');
  await app.tapButton('Already training? Set a starting fitness');
  await app.fillFields({ 'Weekly training': '8', 'FTP (optional)': '275', 'Max HR': '188' });
  await captureScreen(page, 'onboarding-numbers');

  await app.tapButton('Continue');
  await captureScreen(page, 'onboarding-health');
});
