import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import * as Crypto from 'expo-crypto';
import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { createAndroidDatePicker } from './androidDatePicker';
import { createFileAccess } from './fileAccess';
import { createHash } from './hash';
import { createIncomingUrls } from './incomingUrls';
import { createIosDatePicker } from './iosDatePicker';
import { createShareSheet } from './shareSheet';

/**
 * Binds the adapters that both entry points share to their libraries, all of which Expo Go contains.
 * No native call is made until an adapter is used.
 */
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
    datePicker: isIos ? createIosDatePicker(DateTimePicker) : createAndroidDatePicker(DateTimePickerAndroid),
  };
}
