import { SdkAvailabilityStatus } from 'react-native-health-connect';

import { createAndroidSystemSettings, createIosSystemSettings } from './systemSettings';

async function openAndroidHealthSettings(sdkStatus) {
  const Linking = { openURL: jest.fn() };
  const HealthConnect = {
    SdkAvailabilityStatus,
    getSdkStatus: async () => sdkStatus,
    openHealthConnectSettings: jest.fn(),
  };
  await createAndroidSystemSettings(Linking, HealthConnect).openHealthSettings();
  return { ...Linking, ...HealthConnect };
}

test('on iOS openHealthSettings opens the Health app', async () => {
  const Linking = { openURL: jest.fn() };
  await createIosSystemSettings(Linking).openHealthSettings();
  expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
});

test('on Android openHealthSettings opens Health Connect when it is available', async () => {
  const { openURL, openHealthConnectSettings } = await openAndroidHealthSettings(3);
  expect(openHealthConnectSettings).toHaveBeenCalledTimes(1);
  expect(openURL).not.toHaveBeenCalled();
});

test.each([1, 2])(
  'on Android openHealthSettings opens the store page when sdkStatus is %i',
  async (sdkStatus) => {
    const { openURL, openHealthConnectSettings } = await openAndroidHealthSettings(sdkStatus);
    expect(openURL).toHaveBeenCalledWith(
      'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata',
    );
    expect(openHealthConnectSettings).not.toHaveBeenCalled();
  },
);
