import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { addActivity } from './createTestContext';
import { renderOnboardedApp } from './renderApp';

/** Stores each of `activities` (overrides of buildActivity) and opens the latest. Resolves the context. */
export async function renderActivityDetail(activities, options) {
  const context = await renderOnboardedApp(async (seedContext) => {
    for (const activity of activities) await addActivity(seedContext, activity);
  }, options);
  await userEvent.press(screen.getByLabelText('Activities'));
  const [latestRow] = await screen.findAllByRole('button', { name: /^Morning / });
  await userEvent.press(latestRow);
  await screen.findByLabelText('Share card');
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return context;
}
