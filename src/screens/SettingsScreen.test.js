import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../test/formActions';
import { renderSettings } from '../../test/renderSettings';

test('imperial units apply to the weight and the threshold pace', async () => {
  await renderSettings({ threshold: { runThresholdPaceSecPerKm: 300 } });
  await userEvent.press(await screen.findByRole('radio', { name: 'Imperial' }));
  expect(await screen.findByText('Ride · 154.3 lb')).toBeOnTheScreen();
  expect(screen.getByLabelText('Run /mi: 8:03')).toBeOnTheScreen();
});

test('the theme preference is stored', async () => {
  const { flagStorage } = await renderSettings();
  await userEvent.press(await screen.findByRole('radio', { name: 'Light' }));
  await waitFor(async () => expect(await flagStorage.getItem('themePreference')).toBe('light'));
});

test('Zones shows run power zones when a run FTP is set', async () => {
  await renderSettings({ rowName: /^Zones/, threshold: { runFtpW: 300 } });
  expect(await screen.findByText('273–315 W')).toBeOnTheScreen();
});

test('Zones explains missing power zones when there is no FTP', async () => {
  await renderSettings({ rowName: /^Zones/, threshold: { ftpW: null } });
  expect(await screen.findByText('Add your FTP to see power zones.')).toBeOnTheScreen();
});

test('About says that the figures are not medical advice', async () => {
  await renderSettings({ rowName: 'About Formline' });
  expect(await screen.findByText(/are estimates\. They are not medical advice/)).toBeOnTheScreen();
});

test('a glossary row of About opens its explanation', async () => {
  await renderSettings({ rowName: 'About Formline' });
  await pressButton('Fitness (CTL)');
  expect(await screen.findByText(/^Chronic training load is/)).toBeOnTheScreen();
});
