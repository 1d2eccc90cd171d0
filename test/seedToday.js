import { requestHealthPermission } from '../src/services/health/healthStatus';
import { syncHealthData } from '../src/services/health/syncHealthData';
import { addActivity } from './createTestContext';

/** Stores buildActivity(overrides) for each of `activities`, and syncs `samples` when they are given. */
export async function seedToday(context, { activities = [], samples }) {
  for (const overrides of activities) await addActivity(context, overrides);
  if (!samples) return;
  context.healthSource.setSamples(samples);
  await requestHealthPermission(context);
  await syncHealthData(context);
}
