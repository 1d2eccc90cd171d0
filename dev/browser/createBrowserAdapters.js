import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { createBrowserDatabaseFile } from './browserDatabaseFile';
import { createBrowserFileAccess } from './browserFileAccess';

/** Creates stand-ins for the adapters whose libraries have no browser implementation. */
export function createBrowserAdapters(deviceDatabaseFile) {
  const fileAccess = createBrowserFileAccess();
  return {
    fileAccess,
    databaseFile: createBrowserDatabaseFile(deviceDatabaseFile, fileAccess),
    shareSheet: { shareFile: (uri, { fileName }) => fileAccess.saveToPickedDirectory(uri, fileName) },
    systemSettings: {
      openHealthSettings: async () => window.alert('On a phone, this opens the health permissions.'),
    },
    datePicker: { DateTimeInput: BrowserDateTimeInput },
  };
}
