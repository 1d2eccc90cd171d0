import { createHash } from 'node:crypto';
import { createElement } from 'react';

import { createSettableClock } from '../../dev/createSettableClock';
import { createFakeIncomingUrls } from './createFakeIncomingUrls';
import { createNodeFileAccess } from './nodeFileAccess';

/** Implements the part of AsyncStorage's interface that concerns single keys. */
function createMemoryFlagStorage() {
  const valuesByKey = new Map();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    getAllKeys: async () => [...valuesByKey.keys()],
    clear: async () => valuesByKey.clear(),
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
    async removeItem(key) {
      valuesByKey.delete(key);
    },
  };
}

function createRecordingShareSheet() {
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareFile(uri, options) {
      sharedFiles.push({ uri, ...options });
    },
  };
}

function createRecordingSystemSettings() {
  const systemSettings = {
    openCount: 0,
    async openHealthSettings() {
      systemSettings.openCount += 1;
    },
  };
  return systemSettings;
}

// A test picks a date with fireEvent(screen.getByLabelText(label), 'change', date). The element
// types are host names, so that Node scripts can load this module without react-native.
function DateTimeInput({ displayText, ...props }) {
  return createElement('View', { accessible: true, ...props }, createElement('Text', null, displayText));
}

/** Creates the adapters for Jest and Node scripts. The clock stays at `now` until `setNow` moves it. */
export function createNodeAdapters({ now } = {}) {
  return {
    clock: createSettableClock({ now, isTicking: false }),
    hash: { computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex') },
    flagStorage: createMemoryFlagStorage(),
    fileAccess: createNodeFileAccess(),
    incomingUrls: createFakeIncomingUrls(),
    shareSheet: createRecordingShareSheet(),
    systemSettings: createRecordingSystemSettings(),
    datePicker: { DateTimeInput },
  };
}
