import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** An icon and a title in capitals, with a `detail` text or `children` at the trailing edge. */
export function CardHeader({ icon, title, detail, hasChevron = false, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.content}>
        <View style={styles.group}>
          <Icon name={icon} size={15} color="tint" scalesWithText />
          <AppText role="heading" variant="overline" color="tint" style={styles.text}>
            {title}
          </AppText>
        </View>
        <View style={styles.group}>
          {Boolean(detail) && (
            <AppText variant="caption" color="onSurfaceTertiary" style={styles.text}>
              {detail}
            </AppText>
          )}
          {children}
        </View>
      </View>
      {hasChevron && <Icon name="chevron-forward" size={16} color="onSurfaceTertiary" scalesWithText />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 6 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  group: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  text: { flexShrink: 1 },
});
