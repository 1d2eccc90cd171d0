import { AppText } from '../components/AppText';
import { BackupStatusCard } from '../components/backup/BackupStatusCard';
import { DataSummaryCard } from '../components/backup/DataSummaryCard';
import { useRestoreFlow } from '../components/backup/useRestoreFlow';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { CardHeader } from '../components/CardHeader';
import { Screen } from '../components/layout/Screen';
import { ScrollContent } from '../components/layout/ScrollContent';
import { StackHeader } from '../components/layout/StackHeader';
import { useDataSummary, useSaveBackup } from '../hooks/useBackup';
import { formatCount } from '../utils/formatNumbers';

function describeReplacedData(summary) {
  const intro = 'The backup replaces everything on this phone';
  if (!summary?.activityCount) return `${intro}.`;
  return `${intro}, including ${formatCount(summary.activityCount, 'activity', 'activities')}.`;
}

export function BackupScreen() {
  const backup = useSaveBackup();
  const { startRestore, isRestoring } = useRestoreFlow({
    warning: describeReplacedData(useDataSummary().data),
  });
  return (
    <Screen>
      <StackHeader title="Backup and restore" />
      <ScrollContent>
        <BackupStatusCard message="Your data lives only on this phone, so a new phone starts empty without a backup. Save one to a folder that you can reach from another phone.">
          <Button
            label="Save a backup"
            icon="download-outline"
            isBusy={backup.isPending}
            disabled={isRestoring}
            onPress={() => backup.mutate()}
          />
        </BackupStatusCard>
        <DataSummaryCard icon="archive-outline" title="What a backup holds">
          <Banner
            tone="info"
            title="The file isn’t encrypted"
            message="Anyone who has it can read your training, notes and health data, so keep it somewhere private."
          />
        </DataSummaryCard>
        <Card>
          <CardHeader icon="time-outline" title="Restore" />
          <AppText color="onSurfaceSecondary">
            Replace the data on this phone with a backup. You’ll see what it holds before anything changes.
          </AppText>
          <Button
            label="Restore from a backup"
            variant="secondary"
            isBusy={isRestoring}
            disabled={backup.isPending}
            onPress={startRestore}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
