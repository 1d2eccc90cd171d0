import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from './formActions';
import { renderOnboardedApp } from './renderApp';

/** Renders the onboarded app, opens the Settings tab and presses `rowName`, if given. Resolves the context. */
export async function renderSettings({ rowName, seedData, ...contextOptions } = {}) {
  const context = await renderOnboardedApp(seedData, contextOptions);
  await userEvent.press(screen.getAllByLabelText('Settings').at(-1));
  if (rowName) await pressButton(rowName);
  return context;
}
