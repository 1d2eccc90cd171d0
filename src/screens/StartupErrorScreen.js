import { useState } from 'react';
import { StartAgainForm } from '../components/backup/StartAgainForm';
import { useRestoreFlow } from '../components/backup/useRestoreFlow';
import { Button } from '../components/Button';
import { FailureNotice } from '../components/FailureNotice';
import { getUserMessage } from '../utils/UserFacingError';

const DEFAULT_MESSAGE = 'Nothing was deleted. If your phone is full, free some space and try again.';
const RESTORE_WARNING = 'The backup replaces the data that Formline can’t open, including anything newer.';

/** Shown in place of the navigator when the database cannot be opened. `onRetry` opens it again. */
export function StartupErrorScreen({ error, isRetrying, onRetry }) {
  const [isStartingAgain, setIsStartingAgain] = useState(false);
  const { startRestore, isRestoring } = useRestoreFlow({ warning: RESTORE_WARNING, onRestored: onRetry });

  if (isStartingAgain) return <StartAgainForm onBack={() => setIsStartingAgain(false)} onDeleted={onRetry} />;
  return (
    <FailureNotice title="Couldn’t open your data" message={getUserMessage(error, DEFAULT_MESSAGE)}>
      <Button label="Try again" isBusy={isRetrying} disabled={isRestoring} onPress={onRetry} />
      <Button
        label="Restore from a backup"
        variant="secondary"
        isBusy={isRestoring}
        disabled={isRetrying}
        onPress={startRestore}
      />
      <Button
        label="Start again with no data"
        variant="destructiveLink"
        disabled={isRetrying || isRestoring}
        onPress={() => setIsStartingAgain(true)}
      />
    </FailureNotice>
  );
}
