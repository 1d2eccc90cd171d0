import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import * as Crypto from 'expo-crypto';
import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

import { createAndroidDatePicker } from './androidDatePicker';
import { createFileAccess } from './fileAccess';
import { createHash } from './hash';
import { createIncomingUrls } from './incomingUrls';
import { createIosDatePicker } from './iosDatePicker';
import { createShareSheet } from './shareSheet';
import { createAndroidSystemSettings, createIosSystemSettings } from './systemSettings';

/** Binds the adapters to the phone's libraries. No native call is made until an adapter is used. */
export function createDeviceAdapters() {
  const isIos = Platform.OS === 'ios';
  const fileAccess = createFileAccess({ DocumentPicker, FileSystem, Linking, platform: Platform.OS });
  return {
    clock: { getNow: () => new Date() },
    hash: createHash(Crypto),
    flagStorage: AsyncStorage,
    fileAccess,
    incomingUrls: createIncomingUrls(Linking),
    shareSheet: createShareSheet(Sharing, fileAccess),
    systemSettings: isIos
      ? createIosSystemSettings(Linking)
      : createAndroidSystemSettings(Linking, HealthConnect),
    datePicker: isIos ? createIosDatePicker(DateTimePicker) : createAndroidDatePicker(DateTimePickerAndroid),
  };
}
