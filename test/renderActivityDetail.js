import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { saveActivity } from '../src/services/activities/saveActivity';
import { addActivity } from './createTestContext';
import { renderOnboardedApp } from './renderApp';

/**
 * Stores each of `activities` (overrides of buildActivity), edits it with any `changes`, and opens the latest.
 * `options` are those of createTestContext. Resolves the context.
 */
export async function renderActivityDetail(activities, { changes, ...options } = {}) {
  const context = await renderOnboardedApp(async (seedContext) => {
    for (const overrides of activities) {
      const { activity } = await addActivity(seedContext, overrides);
      if (changes) await saveActivity(seedContext, { activityId: activity.id, changes });
    }
  }, options);
  await userEvent.press(screen.getByLabelText('Activities'));
  const [latestRow] = await screen.findAllByRole('button', { name: /^Morning / });
  await userEvent.press(latestRow);
  await screen.findByLabelText('Share card');
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return context;
}
