import * as HealthKit from '@kingstinct/react-native-healthkit';
import { registerRootComponent } from 'expo';
import * as FileSystem from 'expo-file-system';
import * as SQLite from 'expo-sqlite';
import { Platform } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './App';
import { createDeviceAdapters } from './src/adapters/createDeviceAdapters';
import { createDatabaseFile } from './src/adapters/databaseFile';
import { createHealthConnectSource } from './src/adapters/health/createHealthConnectSource';
import { createHealthKitSource } from './src/adapters/health/createHealthKitSource';

const adapters = {
  ...createDeviceAdapters(),
  databaseFile: createDatabaseFile(SQLite, FileSystem),
  healthSource:
    Platform.OS === 'ios' ? createHealthKitSource(HealthKit) : createHealthConnectSource(HealthConnect),
};

function Root() {
  return (
    <SafeAreaProvider>
      <App adapters={adapters} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
