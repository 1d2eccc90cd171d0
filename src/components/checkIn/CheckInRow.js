import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

export function CheckInRow({ onPress }) {
  return (
    <ListGroup>
      <ListRow
        icon="create-outline"
        label="Morning check-in"
        description="HRV, sleep, resting HR and weight"
        onPress={onPress}
      />
    </ListGroup>
  );
}
