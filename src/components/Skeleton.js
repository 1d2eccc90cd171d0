import { View } from 'react-native';
import { RADIUS, SPACING } from '../theme/layout';
import { useStyles } from '../theme/ThemeContext';
import { Card } from './Card';

/** Placeholder cards of the given `heights`, which match the cards that will replace them. */
export function Skeleton({ heights }) {
  const styles = useStyles(createStyles);
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.stack}>
      {heights.map((height, cardIndex) => (
        <Card key={cardIndex} style={{ height }}>
          <View style={[styles.block, styles.titleBlock]} />
          <View style={[styles.block, styles.bodyBlock]} />
        </Card>
      ))}
    </View>
  );
}

const createStyles = (colors) => ({
  stack: { gap: SPACING.md },
  block: { borderRadius: RADIUS.control, backgroundColor: colors.surfaceContainerHigh, opacity: 0.6 },
  titleBlock: { width: 120, height: 14 },
  bodyBlock: { flex: 1 },
});
