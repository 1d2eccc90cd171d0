import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestContext } from '../../test/createTestContext';
import { createQueryClient } from './createQueryClient';
import { useForegroundRefresh } from './useForegroundRefresh';
import {
  useHealthStatus,
  useHealthSync,
  useOpenHealthSettings,
  useRequestHealthPermission,
} from './useHealth';
import { OverlayContext } from './useOverlay';
import { ServiceContext } from './useServices';

const SYNC_ERROR = 'Couldn’t sync with Apple Health. Your saved data is unchanged.';

let context, showToast;

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createTestContext();
  context.healthSource.setSamples([]);
  showToast = jest.fn();
});

afterEach(() => jest.useRealTimers());

/** Renders `useHook` beside `useHealthStatus`. `result.current` is `{ hook, status }`. */
function renderWithStatus(useHook) {
  const queryClient = createQueryClient();
  const Wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <ServiceContext value={context}>
        <OverlayContext value={{ showToast }}>{children}</OverlayContext>
      </ServiceContext>
    </QueryClientProvider>
  );
  return renderHook(() => ({ hook: useHook(), status: useHealthStatus().data }), { wrapper: Wrapper }).result;
}

test('a requested sync that fails shows a toast', async () => {
  context.healthSource.setState('failing');
  const result = renderWithStatus(useHealthSync);
  act(() => result.current.hook.mutate());
  await waitFor(() => expect(showToast).toHaveBeenCalledWith(SYNC_ERROR, 'error'));
});

test('the sync at launch reports a failure in the status, without a toast', async () => {
  context.healthSource.setState('failing');
  const result = renderWithStatus(useForegroundRefresh);
  await waitFor(() => expect(result.current.status?.lastError).toBe(SYNC_ERROR));
  expect(showToast).not.toHaveBeenCalled();
});

test('a return to the foreground notices a revoked permission', async () => {
  context.healthSource.setState('granted');
  const result = renderWithStatus(useForegroundRefresh);
  await waitFor(() => expect(result.current.status?.lastSyncAt).toEqual(expect.any(String)));

  context.healthSource.setState('denied');
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  act(() => handleChange('active'));
  await waitFor(() => expect(result.current.status.permission).toBe('denied'));
});

test('a permission request succeeds while its sync is still pending on other screens', async () => {
  context.healthSource.setState('slow');
  const result = renderWithStatus(() => ({ request: useRequestHealthPermission(), sync: useHealthSync() }));
  act(() => result.current.hook.request.mutate());
  await waitFor(() =>
    expect(result.current.hook).toMatchObject({ request: { data: 'granted' }, sync: { isPending: true } }),
  );
});

test('opening the health settings calls the system', async () => {
  const result = renderWithStatus(useOpenHealthSettings);
  act(() => result.current.hook.mutate());
  await waitFor(() => expect(context.systemSettings.openCount).toBe(1));
});
