import * as HealthKit from '@kingstinct/react-native-healthkit';
import { registerRootComponent } from 'expo';
import * as FileSystem from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as SQLite from 'expo-sqlite';
import { Platform } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './App';
import { createDeviceAdapters } from './src/adapters/createDeviceAdapters';
import { createDatabaseFile } from './src/adapters/databaseFile';
import { createHealthConnectSource } from './src/adapters/health/createHealthConnectSource';
import { createHealthKitSource } from './src/adapters/health/createHealthKitSource';
import { createAndroidSystemSettings, createIosSystemSettings } from './src/adapters/systemSettings';

const isIos = Platform.OS === 'ios';
const adapters = {
  ...createDeviceAdapters(),
  databaseFile: createDatabaseFile(SQLite, FileSystem),
  healthSource: isIos ? createHealthKitSource(HealthKit) : createHealthConnectSource(HealthConnect),
  systemSettings: isIos
    ? createIosSystemSettings(Linking)
    : createAndroidSystemSettings(Linking, HealthConnect),
};

function Root() {
  return (
    <SafeAreaProvider>
      <App adapters={adapters} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
