import { captureScreen, captureState } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('onboarding', async ({ app, page }) => {
  await app.open();
  await app.tapButton('Get started');
  await captureState({ app, page }, 'onboarding-welcome-invalid', 'Choose at least one sport');
  await app.getByLabel('Ride').tap();
  await app.getByLabel('Run').tap();
  await captureScreen(page, 'onboarding-welcome');

  await app.tapButton('Get started');
  await captureState({ app, page }, 'onboarding-numbers-empty', 'Your numbers');
  await app.tapButton('Don’t know your threshold HR?');
  await captureState({ app, page }, 'onboarding-numbers-help', 'Estimate from my age');
  await app.tapButton('Close');
  await app.fillFields({
    'FTP (optional)': '700',
    Weight: '72',
    'Threshold HR': '168',
    'Max HR': '160',
    'Resting HR': '48',
  });
  await app.tapButton('Continue');
  await captureState({ app, page }, 'onboarding-numbers-invalid', 'FTP must be 50–600 W');
  await app.tapButton('Already training? Set a starting fitness');
  await app.fillFields({ 'Weekly training': '8', 'FTP (optional)': '275', 'Max HR': '188' });
  await captureState({ app, page }, 'onboarding-numbers', 'Your power zones');

  await app.tapButton('Continue');
  await captureState({ app, page }, 'onboarding-health', 'Add your recovery');
});
