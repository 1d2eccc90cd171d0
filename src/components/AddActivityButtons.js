import { useNavigation } from '@react-navigation/native';
import { useImportPicker } from '../hooks/useImportPicker';
import { Button } from './Button';

/** The next actions of an EmptyState that needs activities. */
export function AddActivityButtons() {
  const navigation = useNavigation();
  const openImportPicker = useImportPicker();
  return (
    <>
      <Button label="Import .fit" icon="document-attach-outline" onPress={openImportPicker} />
      <Button label="Add manually" variant="secondary" onPress={() => navigation.navigate('ActivityForm')} />
    </>
  );
}
