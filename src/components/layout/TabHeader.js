import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from '../../theme/layout';
import { AppText } from '../AppText';

/** The large title of a tab, under an optional `caption`. `children` are its actions. */
export function TabHeader({ title, caption, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {Boolean(caption) && (
          <AppText variant="caption" color="onSurfaceTertiary">
            {caption}
          </AppText>
        )}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.xs,
  },
  titles: { flex: 1 },
});
