import { useNavigation } from '@react-navigation/native';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

export function DeletedActivityState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="trash-outline"
      title="This activity is no longer here"
      message="It was deleted, or replaced by a richer recording of the same training."
    >
      <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
