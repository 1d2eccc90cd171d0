import { useNavigation } from '@react-navigation/native';
import { useImportPicker } from '../../hooks/useImportPicker';
import { useOverlay } from '../../hooks/useOverlay';
import { useWorkoutSync } from '../../hooks/useWorkoutSync';
import { IconButton } from '../IconButton';

/** The "+" button and its menu. It shows a spinner during a sync that it started. */
export function AddActivityMenuButton() {
  const navigation = useNavigation();
  const { showMenu } = useOverlay();
  const openImportPicker = useImportPicker();
  const { syncWorkouts, isSyncing } = useWorkoutSync();

  const items = [
    {
      icon: 'document-attach-outline',
      label: 'Import .fit',
      description: 'Files from a watch, bike computer or platform',
      onPress: openImportPicker,
    },
    {
      icon: 'create-outline',
      label: 'Add manually',
      description: 'A workout that you didn’t record',
      onPress: () => navigation.navigate('ActivityForm'),
    },
    {
      icon: 'heart-outline',
      label: 'Sync from health store',
      description: 'Workouts that other apps saved on this phone',
      onPress: syncWorkouts,
    },
  ];

  return (
    <IconButton
      icon="add"
      label="Add activity"
      variant="filled"
      isBusy={isSyncing}
      onPress={() => showMenu({ title: 'Add activity', items })}
    />
  );
}
