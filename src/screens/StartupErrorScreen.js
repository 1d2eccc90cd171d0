import { Button } from '../components/Button';
import { FailureNotice } from '../components/FailureNotice';
import { getUserMessage } from '../utils/UserFacingError';

const DEFAULT_MESSAGE = 'Nothing was deleted. If your phone is full, free some space and try again.';

export function StartupErrorScreen({ error, onRetry }) {
  return (
    <FailureNotice title="Couldn’t open your data" message={getUserMessage(error, DEFAULT_MESSAGE)}>
      <Button label="Try again" onPress={onRetry} />
    </FailureNotice>
  );
}
