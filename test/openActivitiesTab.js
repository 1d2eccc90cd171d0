import { screen, userEvent } from '@testing-library/react-native';
import { renderOnboardedApp } from './renderApp';

/** Takes the parameters of renderOnboardedApp, and resolves its context. */
export async function openActivitiesTab(seedData, options) {
  const context = await renderOnboardedApp(seedData, options);
  await userEvent.press(screen.getByLabelText('Activities'));
  return context;
}
