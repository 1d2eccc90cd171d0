import { Platform } from 'react-native';
import { HEALTH_PERMISSION } from '../../constants/health';

const STILL_WORKS = 'Importing files and typing your own values still work.';

const TEXTS_BY_PERMISSION = {
  [HEALTH_PERMISSION.notRequested]: {
    title: 'Not connected',
    icon: 'heart-outline',
    color: 'onSurfaceTertiary',
    message: 'Connect to bring in your HRV, sleep, weight and workouts.',
  },
  [HEALTH_PERMISSION.granted]: {
    title: 'Connected',
    icon: 'checkmark-circle',
    color: 'statusSuccess',
    message: 'Formline syncs each time you open it.',
  },
  [HEALTH_PERMISSION.requested]: {
    title: 'Access requested',
    icon: 'heart',
    color: 'ctl',
    message:
      'Your iPhone doesn’t tell apps what you allowed. To check or change it, open Health, tap your picture, then Apps, then Formline.',
  },
  [HEALTH_PERMISSION.denied]: {
    title: 'Access denied',
    icon: 'close-circle',
    color: 'statusWarning',
    message: `Ask again, or allow access in your phone’s settings. ${STILL_WORKS}`,
  },
  [HEALTH_PERMISSION.unavailable]: {
    title: 'Not available',
    icon: 'alert-circle',
    color: 'statusWarning',
    message: Platform.select({
      android: `Health Connect is missing or needs an update. ${STILL_WORKS}`,
      default: `This device has no Health app. ${STILL_WORKS}`,
    }),
  },
};

/** Returns `{ title, icon, color, message }` for a value of HEALTH_PERMISSION. */
export function getPermissionText(permission) {
  return TEXTS_BY_PERMISSION[permission];
}
