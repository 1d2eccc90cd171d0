import { Children } from 'react';
import { View } from 'react-native';
import { SPACING } from '../theme/layout';
import { useStyles } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Card } from './Card';

/** A card of rows with dividers between them, under an optional `title` and above an optional `footnote`. */
export function ListGroup({ title, footnote, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.group}>
      {Boolean(title) && (
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, rowIndex) => (
          <View key={row.key} style={rowIndex > 0 && styles.dividedRow}>
            {row}
          </View>
        ))}
      </Card>
      {Boolean(footnote) && (
        <AppText variant="caption" color="onSurfaceTertiary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const createStyles = (colors) => ({
  group: { gap: SPACING.sm },
  title: { marginTop: SPACING.xs, marginHorizontal: 2 },
  card: { paddingVertical: 2, gap: 0 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.outline },
  footnote: { marginHorizontal: 2 },
});
