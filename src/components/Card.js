import { View } from 'react-native';
import { RADIUS, SPACING } from '../theme/layout';
import { useStyles } from '../theme/ThemeContext';
import { Touchable } from './Touchable';

/** A bordered container that spaces its children. With `onPress`, the whole card is one button. */
export function Card({ style, ...props }) {
  const styles = useStyles(createStyles);
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const createStyles = (colors) => ({
  card: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceContainer,
  },
});
