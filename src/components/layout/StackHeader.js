import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

/** The header of a pushed screen: Back (or Cancel on a form), a centred `title`, and `children` as actions. */
export function StackHeader({ title, isForm = false, onBack, children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isForm ? 'close' : 'chevron-back'}
        label={isForm ? 'Cancel' : 'Back'}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {Boolean(title) && (
          <AppText
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.6}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  title: { flex: 1 },
  actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
});
