import * as FileSystem from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as SQLite from 'expo-sqlite';
import { Platform } from 'react-native';
import { createDeviceAdapters } from '../src/adapters/createDeviceAdapters';
import { createDatabaseFile } from '../src/adapters/databaseFile';
import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { createControllableDatabaseFile } from './createControllableDatabaseFile';
import { createSettableClock } from './createSettableClock';
import { createFakeHealthSource } from './health/createFakeHealthSource';

const SETTINGS_KEY = 'devSettings';
// A healthState of null means that permission has not been requested.
const DEFAULT_SETTINGS = {
  clockOffsetMs: 0,
  healthState: null,
  includesWorkouts: false,
  isMenuVisible: true,
};

/** Creates the app's adapters with stand-ins, and the settings that control them and survive a reload. */
export async function createDevEnvironment() {
  const deviceAdapters = createDeviceAdapters();
  const { flagStorage } = deviceAdapters;
  const { databaseFile, setState: setDatabaseState } = createControllableDatabaseFile(
    createDatabaseFile(SQLite, FileSystem),
  );
  const clock = createSettableClock();
  const fakeHealthSource = createFakeHealthSource({ clock });
  let settings = DEFAULT_SETTINGS;

  async function changeSettings(changes) {
    settings = { ...settings, ...changes };
    clock.setNow(Date.now() + settings.clockOffsetMs);
    if (settings.healthState) fakeHealthSource.setState(settings.healthState);
    fakeHealthSource.setIncludesWorkouts(settings.includesWorkouts);
    await flagStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
  }

  async function requestPermission() {
    await changeSettings({ healthState: settings.healthState ?? 'granted' });
    return fakeHealthSource.requestPermission();
  }

  await changeSettings(JSON.parse(await flagStorage.getItem(SETTINGS_KEY)));
  return {
    getSettings: () => settings,
    changeSettings,
    setDatabaseState,
    adapters: {
      ...deviceAdapters,
      databaseFile,
      systemSettings: { openHealthSettings: Linking.openSettings },
      ...(Platform.OS === 'web' && createBrowserAdapters(databaseFile)),
      clock,
      healthSource: { ...fakeHealthSource, requestPermission },
    },
  };
}
