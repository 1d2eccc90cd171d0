import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/layout';
import { useStyles } from '../theme/ThemeContext';
import { playSelectionHaptic } from '../utils/haptics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;
// Segments cannot wrap, so larger text would break their labels in mid-word.
const MAX_FONT_SCALE = 1.3;

/** A single choice among `options`, each `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles(createStyles);

  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            style={[styles.segment, isSelected && styles.selectedSegment]}
            onPress={() => selectOption(option)}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'onSurface' : 'onSurfaceSecondary'}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceContainerHigh,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    padding: SPACING.xs,
    justifyContent: 'center',
    borderRadius: RADIUS.control - TRACK_PADDING,
  },
  selectedSegment: { backgroundColor: colors.surfaceSelected },
});
