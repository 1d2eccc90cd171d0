import { StyleSheet, View } from 'react-native';
import { scaleToTotal } from '../../metrics/zones';
import { formatMeasure } from '../../utils/formatNumbers';
import { sumValues } from '../../utils/numbers';
import { Button } from '../Button';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { TextCard } from '../TextCard';
import { explainMissingZones, getZoneThreshold } from './describeZones';
import { ZoneRow } from './ZoneRow';

const KINDS = {
  power: { label: 'Power', title: 'Power zones', icon: 'layers-outline' },
  hr: { label: 'Heart rate', title: 'Heart-rate zones', icon: 'heart-outline' },
};
const MANUAL_ENTRY_TEXT = 'You added this activity by hand, so it has no recording to divide into zones.';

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

/** The time in zones of `kind`, or the reason that there is none. */
function ZoneCard({ kind, detail, remedyHandlers }) {
  const { label, title, icon } = KINDS[kind];
  const zoneSec = detail.zoneSec[kind];

  if (!zoneSec) {
    const { message, remedy } = explainMissingZones(kind, detail);
    return (
      <TextCard icon={icon} title={title} paragraphs={[message]}>
        {remedy && <Button label={remedy.label} variant="secondary" onPress={remedyHandlers[remedy.type]} />}
      </TextCard>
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

/** A chart comes before the reason for a missing one. A swim is not expected to have power. */
function listZoneKinds({ activity, zoneSec }) {
  if (activity.sport === 'swim') return ['hr'];
  return zoneSec.hr && !zoneSec.power ? ['hr', 'power'] : ['power', 'hr'];
}

/** The power and heart-rate zones of `detail`. `remedyHandlers` is keyed by the remedy types of explainMissingZones. */
export function ZoneCards({ detail, remedyHandlers }) {
  if (detail.activity.source === 'manual') {
    return <TextCard icon="layers-outline" title="Time in zones" paragraphs={[MANUAL_ENTRY_TEXT]} />;
  }
  return listZoneKinds(detail).map((kind) => (
    <ZoneCard key={kind} kind={kind} detail={detail} remedyHandlers={remedyHandlers} />
  ));
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
});
