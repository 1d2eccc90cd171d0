import { useNavigation } from '@react-navigation/native';
import { pickImportFiles } from '../services/import/pickImportFiles';
import { useServiceMutation } from './useServices';

/** Returns a function that opens the system file picker, and then the Import screen for the picked files. */
export function useImportPicker() {
  const navigation = useNavigation();
  const picker = useServiceMutation(pickImportFiles, {
    errorMessage: 'Couldn’t open those files. Please try again.',
    onSuccess: (files) => {
      if (files.length > 0) navigation.navigate('Import', { files }, { pop: true });
    },
  });
  return () => picker.mutate();
}
