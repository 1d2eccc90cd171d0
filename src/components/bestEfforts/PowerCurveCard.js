import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPORTS } from '../../constants/sports';
import { useFlag } from '../../hooks/useFlag';
import { SPACING } from '../../theme/layout';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { SegmentedControl } from '../SegmentedControl';
import { PowerCurveChart } from './PowerCurveChart';

const MEASURE_OPTIONS = [
  { value: 'watts', label: 'W' },
  { value: 'wattsPerKg', label: 'W/kg' },
];

/** Shows one of `curves`, each `{ sport, watts, wattsPerKg }`, at a time. See ComparisonHeader for `columns`. */
export function PowerCurveCard({ curves, columns }) {
  const [measure = 'watts', setMeasure] = useFlag('powerCurveMeasure');
  const [selectedSport, setSelectedSport] = useState(null);
  const curve = curves.find(({ sport }) => sport === selectedSport) ?? curves[0];
  const sportOptions = curves.map(({ sport }) => ({ value: sport, label: SPORTS[sport].label }));

  return (
    <Card>
      <CardHeader icon="flash-outline" title="Power curve" detail={SPORTS[curve.sport].label} />
      <PowerCurveChart comparison={curve[measure]} measure={measure} columns={columns} />
      <View style={styles.controls}>
        {curves.length > 1 && (
          <View style={styles.control}>
            <SegmentedControl
              label="Sport"
              options={sportOptions}
              value={curve.sport}
              onChange={setSelectedSport}
            />
          </View>
        )}
        <View style={styles.control}>
          <SegmentedControl
            label="Power unit"
            options={MEASURE_OPTIONS}
            value={measure}
            onChange={setMeasure}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: SPACING.sm },
  control: { flex: 1 },
});
