import { View } from 'react-native';
import { useFtpOffer } from '../../hooks/useFtpOffer';
import { useOverlay } from '../../hooks/useOverlay';
import { formatDate } from '../../utils/formatDates';
import { formatNumber } from '../../utils/formatNumbers';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { FieldRow } from '../form/FieldRow';

/** Offers the FTP that a recent ride shows. Renders nothing without an offer. */
export function FtpOfferCard() {
  const { offer, accept, dismiss } = useFtpOffer();
  const { showToast } = useOverlay();
  if (!offer) return null;

  const { ftpW, currentFtpW, effectiveFrom, effort } = offer;
  const startText = formatDate(effectiveFrom, 'dayMonth');
  const effortText = `You held ${formatNumber(effort.powerW)} W for 20 minutes on ${formatDate(effort.date, 'dayMonth')}.`;
  return (
    <Card>
      <CardHeader icon="speedometer-outline" title="New FTP" detail={`From ${startText}`} />
      <View>
        <AppText variant="heading">
          {currentFtpW
            ? `Your FTP looks like ${ftpW} W, up from ${currentFtpW} W`
            : `Your FTP is at least ${ftpW} W`}
        </AppText>
        <AppText color="onSurfaceSecondary">{`${effortText} FTP is about 95% of that.`}</AppText>
      </View>
      <FieldRow>
        <Button label="Dismiss" variant="secondary" onPress={() => dismiss.mutate(offer)} />
        <Button
          label={`Use ${ftpW} W`}
          isBusy={accept.isPending}
          onPress={() =>
            accept.mutate(offer, { onSuccess: () => showToast(`FTP is ${ftpW} W from ${startText}`) })
          }
        />
      </FieldRow>
    </Card>
  );
}
