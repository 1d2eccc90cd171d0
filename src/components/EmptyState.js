import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { TrendIllustration } from './TrendIllustration';

/** A card that says why nothing is shown. `children` are the next actions. Without `icon` it draws a trend line. */
export function EmptyState({ icon, iconColor, title, message, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <View style={styles.picture}>
          {icon ? <IconBadge name={icon} color={iconColor} size={64} /> : <TrendIllustration />}
        </View>
        <AppText role="heading" variant="heading" align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText color="onSurfaceTertiary" align="center">
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl, gap: SPACING.lg },
  content: { alignItems: 'center', gap: SPACING.sm },
  picture: { marginBottom: SPACING.sm },
  // A narrower title wraps into lines of similar length.
  title: { maxWidth: '85%' },
  actions: { gap: 10 },
});
