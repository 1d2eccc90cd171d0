import { StyleSheet, View } from 'react-native';
import { scaleToTotal } from '../../metrics/zones';
import { formatMeasure } from '../../utils/formatNumbers';
import { sumValues } from '../../utils/numbers';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { explainMissingZones, getZoneThreshold } from './describeZones';
import { ZoneRow } from './ZoneRow';

const KINDS = {
  power: { label: 'Power', title: 'Power zones', icon: 'layers-outline' },
  hr: { label: 'Heart rate', title: 'Heart-rate zones', icon: 'heart-outline' },
};

/** Lists zones 1 to 5 and then any time without data, with whole percentages that sum to 100. */
function listZoneRows(zoneSec, movingSec) {
  const noDataSec = movingSec - sumValues(zoneSec);
  const rowSeconds = noDataSec > 0 ? [...zoneSec, noDataSec] : zoneSec;
  const percents = scaleToTotal(rowSeconds, 100);
  return rowSeconds.map((seconds, index) => ({
    zone: index < zoneSec.length ? index + 1 : null,
    seconds,
    percent: percents[index],
    fraction: seconds / Math.max(...rowSeconds),
  }));
}

/** The time in zones of `kind`, or the reason that there is none. `remedyHandlers` is keyed by remedy type. */
export function ZonesCard({ kind, detail, remedyHandlers }) {
  const { label, title, icon } = KINDS[kind];
  const zoneSec = detail.zoneSec[kind];

  if (!zoneSec) {
    const { message, remedy } = explainMissingZones(kind, detail);
    return (
      <Card>
        <CardHeader icon={icon} title={title} />
        <AppText color="onSurfaceSecondary">{message}</AppText>
        {remedy && <Button label={remedy.label} variant="secondary" onPress={remedyHandlers[remedy.type]} />}
      </Card>
    );
  }

  const zoneThreshold = getZoneThreshold(kind, detail);
  return (
    <Card>
      <CardHeader
        icon={icon}
        title={title}
        detail={`${zoneThreshold.name} ${formatMeasure(zoneThreshold)}`}
      />
      <View style={styles.rows}>
        {listZoneRows(zoneSec, detail.activity.movingSec).map((row) => (
          <ZoneRow key={row.zone ?? 'noData'} kindLabel={label} {...row} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
});
