const HEALTH_APP_URL = 'x-apple-health://';
const HEALTH_CONNECT_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

/** Opens the Health app, where read access is changed under the profile picture, then Apps. */
export function createIosSystemSettings(Linking) {
  return {
    async openHealthSettings() {
      await Linking.openURL(HEALTH_APP_URL);
    },
  };
}

/** Opens Health Connect's settings, or its store page when it is missing or outdated. */
export function createAndroidSystemSettings(Linking, HealthConnect) {
  return {
    async openHealthSettings() {
      // openHealthConnectSettings throws an uncaught native exception when no activity handles it.
      const sdkStatus = await HealthConnect.getSdkStatus();
      if (sdkStatus === HealthConnect.SdkAvailabilityStatus.SDK_AVAILABLE) {
        HealthConnect.openHealthConnectSettings();
      } else {
        await Linking.openURL(HEALTH_CONNECT_STORE_URL);
      }
    },
  };
}
