import { StyleSheet, View } from 'react-native';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useDeleteUnreadableData } from '../../hooks/useDeleteData';
import { SPACING } from '../../theme/layout';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { Screen } from '../layout/Screen';
import { DeleteDataForm } from './DeleteDataForm';

/** Deletes a database that cannot be opened, after a typed confirmation. It needs no navigator. */
export function StartAgainForm({ onBack, onDeleted }) {
  const deletion = useDeleteUnreadableData(onDeleted);
  useAndroidBack(onBack);
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      </View>
      <DeleteDataForm deletion={deletion}>
        <EmptyState
          icon="trash"
          iconColor="statusError"
          title="Start again with no data?"
          message="This permanently deletes the data that Formline can’t open. First try restarting your phone, freeing storage or updating the app."
        />
      </DeleteDataForm>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', padding: SPACING.xs },
});
