import { View } from 'react-native';
import { LOAD_METRICS } from '../../constants/labels';
import { SPACING } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';
import { formatLoadValue } from '../../utils/formatNumbers';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { Figure } from '../Figure';
import { LoadMetric } from './LoadMetric';
import { MetricColumns } from './MetricColumns';

const METRICS = Object.keys(LOAD_METRICS);
const AFTER_TRAINING_LABELS = { ctl: 'Fitness', atl: 'Fatigue', tsb: 'Form tomorrow' };

/** The start-of-day load and, once today has an activity, the load after it. `children` are notices. */
export function LoadCard({ load, children }) {
  const styles = useStyles(createStyles);
  return (
    <Card>
      <CardHeader icon="trending-up" title="Training load" detail="Start of today" />
      <MetricColumns>
        {METRICS.map((metric) => (
          <LoadMetric key={metric} metric={metric} load={load} />
        ))}
      </MetricColumns>
      {load.afterTraining && (
        <View accessible style={styles.afterTraining}>
          <AppText variant="captionStrong" color="onSurfaceSecondary">
            After today’s training
          </AppText>
          <MetricColumns>
            {METRICS.map((metric) => (
              <View key={metric}>
                <Figure variant="figureSmall" value={formatLoadValue(metric, load.afterTraining[metric])} />
                <AppText variant="caption" color="onSurfaceTertiary">
                  {AFTER_TRAINING_LABELS[metric]}
                </AppText>
              </View>
            ))}
          </MetricColumns>
        </View>
      )}
      {children}
    </Card>
  );
}

const createStyles = (colors) => ({
  afterTraining: {
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
});
