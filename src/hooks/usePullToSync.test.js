import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { renderOnboardedApp } from '../../test/renderApp';

const getRefreshControl = () => screen.UNSAFE_getByType(RefreshControl);

test('the spinner is on in the render that follows a pull', async () => {
  await renderOnboardedApp();
  fireEvent(getRefreshControl(), 'refresh');
  expect(getRefreshControl().props.refreshing).toBe(true);
});

test('the spinner stops after a sync that fails', async () => {
  await renderOnboardedApp(({ healthSource }) => healthSource.setState('failing'));
  fireEvent(getRefreshControl(), 'refresh');
  await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(false));
});
