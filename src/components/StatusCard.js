import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconBadge } from './IconBadge';

/** A state as an icon and a `title`, with an optional `caption` and a `message`. `children` are the actions. */
export function StatusCard({ icon, color, title, caption, message, children }) {
  return (
    <Card>
      <View style={styles.header}>
        <IconBadge name={icon} color={color} size={48} />
        <View accessible style={styles.titles}>
          <AppText variant="subtitle">{title}</AppText>
          {Boolean(caption) && (
            <AppText variant="caption" color="onSurfaceTertiary">
              {caption}
            </AppText>
          )}
        </View>
      </View>
      <AppText color="onSurfaceSecondary">{message}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
