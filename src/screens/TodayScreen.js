import { RefreshControl } from 'react-native';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/layout/Screen';
import { ScrollContent } from '../components/layout/ScrollContent';
import { TabHeader } from '../components/layout/TabHeader';
import { QueryContent } from '../components/QueryContent';
import { HealthNotices } from '../components/today/HealthNotices';
import { TodayCards } from '../components/today/TodayCards';
import { useCurrentDate } from '../hooks/useCurrentDate';
import { useHealthStatus, useHealthSync } from '../hooks/useHealth';
import { useOverlay } from '../hooks/useOverlay';
import { usePullToSync } from '../hooks/usePullToSync';
import { useToday } from '../hooks/useToday';
import { formatDate } from '../utils/formatDates';

const SKELETON_HEIGHTS = [270, 180, 130];

export function TodayScreen({ navigation }) {
  const { showToast } = useOverlay();
  const currentDate = useCurrentDate();
  const todayQuery = useToday();
  const healthStatus = useHealthStatus().data;
  const sync = useHealthSync();
  const pullToSync = usePullToSync(reportSync);

  function reportSync({ status }) {
    if (status === 'synced') showToast('Health data refreshed');
    if (status === 'unavailable') showToast('Formline has no access to your health data.', 'error');
  }

  function refreshHealthData() {
    sync.mutate(undefined, { onSuccess: reportSync });
  }

  return (
    <Screen>
      <TabHeader title="Today" caption={formatDate(currentDate, 'long')}>
        <IconButton
          icon="refresh"
          label="Refresh health data"
          variant="outlined"
          isBusy={sync.isPending}
          onPress={refreshHealthData}
        />
      </TabHeader>
      <ScrollContent refreshControl={<RefreshControl {...pullToSync} />}>
        {healthStatus && todayQuery.data && (
          <HealthNotices
            healthStatus={healthStatus}
            recovery={todayQuery.data.recovery}
            isSyncing={sync.isPending}
            onRetry={refreshHealthData}
            onOpenSettings={() => navigation.navigate('Health')}
          />
        )}
        <QueryContent query={todayQuery} skeletonHeights={SKELETON_HEIGHTS}>
          {/* The data is null between "Delete all data" and the return to onboarding. */}
          {(data) => data && <TodayCards today={data} healthStatus={healthStatus} />}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
