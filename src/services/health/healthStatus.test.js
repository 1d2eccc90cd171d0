import { createTestContext } from '../../../test/createTestContext';
import { buildSleepSample, createSyncContext } from '../../../test/health/syncFixtures';
import { loadHealthStatus, requestHealthPermission } from './healthStatus';
import { syncHealthData } from './syncHealthData';

async function syncAndGetStatus(context) {
  await syncHealthData(context);
  return loadHealthStatus(context);
}

test('HRV and sleep are unavailable before permission is requested', async () => {
  expect(await loadHealthStatus(await createTestContext())).toEqual({
    storeName: 'Apple Health',
    permission: 'notRequested',
    isUnavailable: true,
    lastSyncAt: null,
    lastError: null,
  });
});

test('a grant makes HRV and sleep available while the first sync is pending', async () => {
  const context = await createTestContext();
  await syncHealthData(context);
  await requestHealthPermission(context);
  expect(await loadHealthStatus(context)).toMatchObject({ permission: 'granted', isUnavailable: false });
});

test.each([
  [-6, false],
  [-8, true],
])('when the last night is at day offset %i, isUnavailable is %p', async (dayOffset, isUnavailable) => {
  const context = await createSyncContext({ samples: [buildSleepSample('s1', dayOffset, -1, 6)] });
  expect(await syncAndGetStatus(context)).toMatchObject({ isUnavailable });
});

test('"not requested" after a grant is reported as a denial', async () => {
  const context = await createSyncContext();
  await syncHealthData(context);
  context.healthSource.getPermissionStatus = async () => 'notRequested';
  expect(await syncAndGetStatus(context)).toMatchObject({ permission: 'denied', isUnavailable: true });
});

test('a failed read does not make stored HRV and sleep unavailable', async () => {
  const context = await createSyncContext({ samples: [buildSleepSample('s1', 0, -1, 6)] });
  await syncHealthData(context);
  context.healthSource.setState('failing');
  await expect(syncHealthData(context)).rejects.toThrow();
  expect((await loadHealthStatus(context)).isUnavailable).toBe(false);
});
