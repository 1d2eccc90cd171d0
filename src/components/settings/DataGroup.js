import { useNavigation } from '@react-navigation/native';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

export function DataGroup() {
  const navigation = useNavigation();
  return (
    <ListGroup
      title="Your data"
      footnote="Your data stays out of iCloud and Google backups, so a new phone starts empty without a Formline backup."
    >
      <ListRow
        icon="archive"
        iconColor="ctl"
        label="Backup and restore"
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
