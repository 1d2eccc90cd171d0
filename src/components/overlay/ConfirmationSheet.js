import { playNotificationHaptic } from '../../utils/haptics';
import { Button } from '../Button';
import { SheetIntro } from './SheetIntro';

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onClose,
}) {
  function handleConfirm() {
    if (isDestructive) playNotificationHaptic('warning');
    onClose(true);
  }

  return (
    <>
      <SheetIntro title={title} message={message} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={handleConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => onClose(false)} />
    </>
  );
}
