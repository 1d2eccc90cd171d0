import { AppText } from '../components/AppText';
import { BackupStatusCard } from '../components/backup/BackupStatusCard';
import { DataSummaryCard } from '../components/backup/DataSummaryCard';
import { DeleteDataForm } from '../components/backup/DeleteDataForm';
import { Button } from '../components/Button';
import { Screen } from '../components/layout/Screen';
import { StackHeader } from '../components/layout/StackHeader';
import { useSaveBackup } from '../hooks/useBackup';
import { useDeleteAllData } from '../hooks/useDeleteData';

export function DeleteDataScreen() {
  const backup = useSaveBackup();
  const deletion = useDeleteAllData();
  return (
    <Screen>
      <StackHeader title="Delete all data" />
      <DeleteDataForm deletion={deletion} isDisabled={backup.isPending}>
        <DataSummaryCard icon="trash-outline" title="What will be deleted">
          <AppText color="onSurfaceSecondary">
            Your profile, notes and settings go too. This can’t be undone.
          </AppText>
        </DataSummaryCard>
        <BackupStatusCard message="Only a backup can bring this data back.">
          <Button
            label="Save a backup first"
            variant="secondary"
            isBusy={backup.isPending}
            disabled={deletion.isPending}
            onPress={() => backup.mutate()}
          />
        </BackupStatusCard>
      </DeleteDataForm>
    </Screen>
  );
}
