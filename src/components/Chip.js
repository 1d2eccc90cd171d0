import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/layout';
import { useStyles } from '../theme/ThemeContext';
import { playSelectionHaptic } from '../utils/haptics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const HEIGHT = 38;
const HIT_SLOP = (MIN_TOUCH_SIZE - HEIGHT) / 2;

/** One option of a choice. `role` is 'radio' for a single choice and 'checkbox' for a multiple one. */
export function Chip({ label, icon, isSelected, role = 'radio', onPress }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onButtonFill' : 'onSurfaceSecondary';

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={HIT_SLOP}
      style={[styles.chip, isSelected && styles.selectedChip]}
      onPress={handlePress}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="bodyStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors) => ({
  chip: {
    minHeight: HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceContainer,
  },
  selectedChip: { borderColor: colors.buttonFill, backgroundColor: colors.buttonFill },
});
