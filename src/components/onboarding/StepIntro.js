import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';

export function StepIntro({ title, message }) {
  return (
    <View style={styles.intro}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="onSurfaceSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.xs },
});
