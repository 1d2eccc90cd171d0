import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { createBrowserFileAccess } from './browserFileAccess';

/** Creates stand-ins for the adapters whose libraries have no browser implementation. */
export function createBrowserAdapters() {
  const fileAccess = createBrowserFileAccess();
  return {
    fileAccess,
    shareSheet: { shareFile: (uri, { fileName }) => fileAccess.saveToPickedDirectory(uri, fileName) },
    systemSettings: {
      openHealthSettings: async () => window.alert('On a phone, this opens the health permissions.'),
    },
    datePicker: { DateTimeInput: BrowserDateTimeInput },
  };
}
