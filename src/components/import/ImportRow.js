import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { CardSegment } from '../CardSegment';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** One file of an import. `label` is its spoken status. */
export function ImportRow({ icon, color, label, fileName, description, isFirst, isLast, onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Container
        accessible
        aria-label={[fileName, label, description].filter(Boolean).join(', ')}
        style={styles.row}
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
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
