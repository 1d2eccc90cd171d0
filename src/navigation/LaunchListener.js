import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useIncomingUrls, useOpenedFileImport } from '../hooks/useIncomingUrls';
import { useInterruptedImportNotice } from '../hooks/useInterruptedImportNotice';
import { useOverlay } from '../hooks/useOverlay';

const PRIVACY_URL_PATTERN = /^formline:\/\/privacy\/?$/i;
const FILE_URL_PATTERN = /^(file|content):\/\//;

/**
 * Routes the URLs that other apps open, and reports an interrupted import. A file waits until the
 * athlete `isOnboarded`. It renders after the navigator, whose effects must have run before it navigates.
 */
export function LaunchListener({ isOnboarded, waitingUrisRef }) {
  const navigation = useNavigation();
  const { showToast } = useOverlay();
  const importOpenedFiles = useOpenedFileImport();
  useInterruptedImportNotice();

  useIncomingUrls((url) => {
    if (PRIVACY_URL_PATTERN.test(url)) navigation.navigate('Privacy');
    if (!FILE_URL_PATTERN.test(url)) return;
    if (isOnboarded) {
      importOpenedFiles([url]);
    } else {
      waitingUrisRef.current.push(url);
      showToast('Your file will be imported once you’re set up.');
    }
  });

  const importWaitingFiles = useEffectEvent(() => importOpenedFiles(waitingUrisRef.current.splice(0)));
  useEffect(() => {
    if (isOnboarded && waitingUrisRef.current.length > 0) importWaitingFiles();
  }, [isOnboarded, waitingUrisRef]);

  return null;
}
