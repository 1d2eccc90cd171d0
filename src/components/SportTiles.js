import { View } from 'react-native';
import { SPORTS } from '../constants/sports';
import { RADIUS, SPACING } from '../theme/layout';
import { applyOpacity } from '../theme/palettes';
import { useStyles } from '../theme/ThemeContext';
import { playSelectionHaptic } from '../utils/haptics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// Four tiles share one row, so larger text would break their labels in mid-word.
const MAX_FONT_SCALE = 1.4;

/** A row with a tile for each of `sports`. `isMultiple` makes the tiles checkboxes instead of radio buttons. */
export function SportTiles({ sports, selectedSports, isMultiple = false, onPress }) {
  const styles = useStyles(createStyles);

  function handlePress(sport) {
    playSelectionHaptic();
    onPress(sport);
  }

  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label="Sport" style={styles.row}>
      {sports.map((sport) => {
        const isSelected = selectedSports.includes(sport);
        return (
          <Touchable
            key={sport}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-label={SPORTS[sport].label}
            aria-checked={isSelected}
            style={[styles.tile, isSelected && styles.selectedTile]}
            onPress={() => handlePress(sport)}
          >
            <Icon name={sport} size={26} color={sport} />
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'onSurface' : 'onSurfaceSecondary'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {SPORTS[sport].label}
            </AppText>
            {isMultiple && (
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={18}
                color={isSelected ? 'tint' : 'onSurfaceTertiary'}
                style={styles.checkmark}
              />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceContainer,
  },
  selectedTile: { borderColor: colors.tint, backgroundColor: applyOpacity(colors.tint, 0.08) },
  checkmark: { position: 'absolute', top: 6, right: 6 },
});
