import { Platform } from 'react-native';
import { HEALTH_PERMISSION } from '../../constants/health';
import { useHealthSync, useOpenHealthSettings, useRequestHealthPermission } from '../../hooks/useHealth';
import { useOverlay } from '../../hooks/useOverlay';
import { Button } from '../Button';

/** The buttons that apply to `permission`. */
export function HealthActions({ permission }) {
  const permissionRequest = useRequestHealthPermission();
  const sync = useHealthSync();
  const systemSettings = useOpenHealthSettings();
  const { showToast } = useOverlay();

  function syncNow() {
    sync.mutate(undefined, {
      onSuccess({ status }) {
        if (status === 'synced') showToast('Health data is up to date');
      },
    });
  }

  if (permission === HEALTH_PERMISSION.unavailable) {
    return (
      Platform.OS === 'android' && (
        <Button label="Get Health Connect" onPress={() => systemSettings.mutate()} />
      )
    );
  }
  const isNotRequested = permission === HEALTH_PERMISSION.notRequested;
  return (
    <>
      {isNotRequested || permission === HEALTH_PERMISSION.denied ? (
        <Button
          label={isNotRequested ? 'Connect' : 'Ask again'}
          isBusy={permissionRequest.isPending}
          onPress={() => permissionRequest.mutate()}
        />
      ) : (
        <Button label="Sync now" icon="sync" isBusy={sync.isPending} onPress={syncNow} />
      )}
      <Button
        variant="secondary"
        icon="open-outline"
        label="Open system settings"
        onPress={() => systemSettings.mutate()}
      />
    </>
  );
}
