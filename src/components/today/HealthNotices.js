import { Banner } from '../Banner';

/** Reports a failed sync, and missing access to HRV and sleep unless the athlete has typed both. */
export function HealthNotices({ healthStatus, recovery, isSyncing, onRetry, onOpenSettings }) {
  const { isUnavailable, lastError } = healthStatus;
  const hasBothInputs = recovery.hrvMs !== null && recovery.sleepMin !== null;
  return (
    <>
      {Boolean(lastError) && (
        <Banner
          tone="error"
          title="Health sync failed"
          message={lastError}
          action={{ label: 'Retry', isBusy: isSyncing, onPress: onRetry }}
        />
      )}
      {isUnavailable && !hasBothInputs && (
        <Banner title="HRV and sleep unavailable" action={{ label: 'Settings', onPress: onOpenSettings }} />
      )}
    </>
  );
}
