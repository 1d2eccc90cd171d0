import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';

/** A label above `children`, with the `error` message below them, or else the `hint`. */
export function Field({ label, hint, error, children }) {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="onSurfaceSecondary">
        {label}
      </AppText>
      {children}
      {Boolean(error) && (
        <AppText role="alert" variant="caption" color="statusError">
          {error}
        </AppText>
      )}
      {Boolean(hint) && !error && (
        <AppText variant="caption" color="onSurfaceTertiary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
