import { useNavigation } from '@react-navigation/native';
import { useLastBackupAt } from '../../hooks/useBackup';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { formatLastBackup } from '../backup/backupText';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

export function DataGroup() {
  const navigation = useNavigation();
  const lastBackupAt = useLastBackupAt();
  const today = useCurrentDate();
  return (
    <ListGroup
      title="Your data"
      footnote="Your data stays out of iCloud and Google backups, so a new phone starts empty without a Formline backup."
    >
      <ListRow
        icon="archive"
        iconColor="ctl"
        label="Backup and restore"
        description={formatLastBackup(lastBackupAt, today)}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon="trash"
        label="Delete all data"
        isDestructive
        onPress={() => navigation.navigate('DeleteData')}
      />
    </ListGroup>
  );
}
