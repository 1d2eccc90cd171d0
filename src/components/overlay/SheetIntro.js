import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';

/** The title of a sheet, with an optional `message` below it. */
export function SheetIntro({ title, message }) {
  useAnnouncement(title);
  return (
    <View style={styles.intro}>
      <AppText role="heading" variant="subtitle">
        {title}
      </AppText>
      {Boolean(message) && <AppText color="onSurfaceSecondary">{message}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.sm, marginBottom: SPACING.xs },
});
