import { useNavigation } from '@react-navigation/native';
import { pickImportFiles } from '../services/import/pickImportFiles';
import { useServiceMutation } from './useServices';

/** Returns a function that imports `files`. An Import screen that is already open adds them to its queue. */
export function useOpenImportScreen() {
  const navigation = useNavigation();
  return function openImportScreen(files) {
    if (files.length > 0) navigation.navigate('Import', { files }, { pop: true });
  };
}

/** Returns a function that opens the system file picker, and then the Import screen for the picked files. */
export function useImportPicker() {
  const openImportScreen = useOpenImportScreen();
  const picker = useServiceMutation(pickImportFiles, {
    errorMessage: 'Couldn’t open those files. Please try again.',
    onSuccess: (files) => openImportScreen(files),
  });
  return () => picker.mutate();
}
