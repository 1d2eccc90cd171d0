import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the display on while it is mounted. */
export function KeepAwake() {
  // Android rejects the deactivation when its activity has already been destroyed.
  useKeepAwake('import', { suppressDeactivateWarnings: true });
  return null;
}
