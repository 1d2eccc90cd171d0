import { VALID_NUMBERS } from '../../test/onboardingInputs';
import { expect } from './fixtures';

/** Goes from the welcome step to "Your numbers" and fills it. `numbers` overrides inputs by their label. */
export async function fillOnboarding(app, { sports = ['Ride'], numbers } = {}) {
  for (const sport of sports) await app.getByLabel(sport).tap();
  await app.tapButton('Get started');
  await app.fillFields({ ...VALID_NUMBERS, ...numbers });
}

/** Goes from the welcome step of an opened app to Today: FTP 250 W, threshold HR 170 and 70 kg by default. */
export async function completeOnboarding(app, { connectsHealth = false, ...answers } = {}) {
  await fillOnboarding(app, answers);
  await app.tapButton('Continue');
  await app.tapButton(connectsHealth ? 'Connect health data' : 'Skip for now');
  await expect(app.getByLabel('Settings').last()).toBeVisible();
}
