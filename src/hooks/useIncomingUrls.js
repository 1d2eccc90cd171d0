import { useEffect, useEffectEvent } from 'react';
import { describeOpenedFiles } from '../services/import/pickImportFiles';
import { useOpenImportScreen } from './useImportPicker';
import { useOverlay } from './useOverlay';
import { useServiceContext } from './useServices';

/** Calls `onUrl` for the URL that launched the app and for each one that arrives later. */
export function useIncomingUrls(onUrl) {
  const { incomingUrls } = useServiceContext();
  const handleUrl = useEffectEvent(onUrl);
  useEffect(() => incomingUrls.subscribe((url) => handleUrl(url)), [incomingUrls]);
}

/** Returns a function that imports the files at `uris`, which another app opened with Formline. */
export function useOpenedFileImport() {
  const context = useServiceContext();
  const { showToast } = useOverlay();
  const openImportScreen = useOpenImportScreen();
  return (uris) =>
    describeOpenedFiles(context, uris).then(openImportScreen, () =>
      showToast('Couldn’t open that file. Save it to your phone, then import it from Activities.', 'error'),
    );
}
