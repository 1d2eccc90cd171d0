import { Banner } from '../components/Banner';
import { Screen } from '../components/layout/Screen';
import { ScrollContent } from '../components/layout/ScrollContent';
import { StackHeader } from '../components/layout/StackHeader';
import { QueryContent } from '../components/QueryContent';
import { HealthActions } from '../components/settings/HealthActions';
import { HealthDataList } from '../components/settings/HealthDataList';
import { HealthStatusCard } from '../components/settings/HealthStatusCard';
import { HEALTH_PERMISSION } from '../constants/health';
import { useCurrentDate } from '../hooks/useCurrentDate';
import { useHealthStatus } from '../hooks/useHealth';

/** True when a sync succeeded and still found no HRV or sleep, which the permission alone does not explain. */
function lacksRecoveryData({ permission, isUnavailable, lastError }) {
  const isConnected = [HEALTH_PERMISSION.granted, HEALTH_PERMISSION.requested].includes(permission);
  return isConnected && isUnavailable && !lastError;
}

export function HealthScreen() {
  const statusQuery = useHealthStatus();
  const today = useCurrentDate();
  return (
    <Screen>
      <StackHeader title={statusQuery.data?.storeName ?? 'Health data'} />
      <ScrollContent>
        <QueryContent query={statusQuery} skeletonHeights={[260]}>
          {(status) => (
            <>
              {Boolean(status.lastError) && (
                <Banner tone="error" title="The last sync failed" message={status.lastError} />
              )}
              {lacksRecoveryData(status) && (
                <Banner
                  title="No recent HRV or sleep"
                  message={`Check that Formline may read them, and that your watch writes them to ${status.storeName}. You can also type them in your morning check-in.`}
                />
              )}
              <HealthStatusCard status={status} today={today}>
                <HealthActions permission={status.permission} />
              </HealthStatusCard>
            </>
          )}
        </QueryContent>
        <HealthDataList title="What Formline reads" />
      </ScrollContent>
    </Screen>
  );
}
