import { getUserMessage } from '../../utils/UserFacingError';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { SheetIntro } from '../overlay/SheetIntro';

const DEFAULT_REASON = 'Check that the file is downloaded and that your phone has free storage.';

export function RestoreFailureSheet({ error, onClose }) {
  return (
    <>
      <SheetIntro title="Couldn’t restore this file" message={getUserMessage(error, DEFAULT_REASON)} />
      <Banner tone="success" title="Nothing on this phone was changed" />
      <Button label="OK" variant="secondary" onPress={() => onClose()} />
    </>
  );
}
