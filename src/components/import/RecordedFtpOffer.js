import { useOverlay } from '../../hooks/useOverlay';
import { useRecordedFtpChanges } from '../../hooks/useRecordedFtpChanges';
import { useApplyFtpChanges } from '../../hooks/useThresholds';
import { formatCount } from '../../utils/formatNumbers';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { RecordedFtpSheet } from './RecordedFtpSheet';

/** Offers the FTP values that the rides of `results` record. Nothing changes until the sheet is accepted. */
export function RecordedFtpOffer({ results }) {
  const { showSheet, showToast } = useOverlay();
  const changes = useRecordedFtpChanges(results);
  const application = useApplyFtpChanges();
  if (changes.length === 0 || application.isSuccess) return null;
  const recordedCount = changes.filter(({ isEnteredValue }) => !isEnteredValue).length;

  async function reviewChanges() {
    const acceptedChanges = await showSheet(RecordedFtpSheet, { changes });
    if (!acceptedChanges) return;
    application.mutate(acceptedChanges, {
      onSuccess: () => showToast(`${formatCount(acceptedChanges.length, 'threshold')} added`),
    });
  }

  return (
    <Card>
      <CardHeader icon="flash" title="FTP in your files" />
      <AppText color="onSurfaceSecondary">
        {`Your rides record ${formatCount(recordedCount, 'FTP value')} that your history doesn’t have. With a full history, each ride is scored against your FTP at the time.`}
      </AppText>
      <Button
        label="Review FTP history"
        variant="secondary"
        isBusy={application.isPending}
        onPress={reviewChanges}
      />
    </Card>
  );
}
