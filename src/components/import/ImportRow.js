import { View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** One file of an import. The rows of the virtualised list together draw one card. */
export function ImportRow({ icon, color, label, fileName, description, isFirst, isLast, onPress }) {
  const styles = useStyles(createStyles);
  const Container = onPress ? Touchable : View;
  return (
    <View style={[styles.cardSlice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
      <Container
        accessible
        aria-label={[fileName, label, description].filter(Boolean).join(', ')}
        style={[styles.row, !isFirst && styles.dividedRow]}
        onPress={onPress}
      >
        <Icon name={icon} size={22} color={color} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </AppText>
          <AppText variant="caption" color="onSurfaceTertiary">
            {description}
          </AppText>
        </View>
        {onPress && <Icon name="chevron-forward" size={16} color="onSurfaceTertiary" />}
      </Container>
    </View>
  );
}

const createStyles = (colors) => ({
  cardSlice: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceContainer,
  },
  firstSlice: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  row: { minHeight: 58, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.outline },
  text: { flex: 1 },
});
