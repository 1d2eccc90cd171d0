import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

/** A row of a ListGroup or a menu. `value` and `children` sit at the trailing edge. */
export function ListRow({
  icon,
  iconColor,
  label,
  description,
  value,
  isDestructive,
  onPress,
  hasChevron = Boolean(onPress),
  children,
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} onPress={onPress}>
      {icon && <IconBadge name={icon} size={34} color={isDestructive ? 'statusError' : iconColor} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? 'statusError' : 'onSurface'}>
          {label}
        </AppText>
        {Boolean(description) && (
          <AppText variant="caption" color="onSurfaceTertiary">
            {description}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText color="onSurfaceSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {children}
      {hasChevron && <Icon name="chevron-forward" size={16} color="onSurfaceTertiary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  text: { flex: 1 },
  value: { maxWidth: '50%' },
});
