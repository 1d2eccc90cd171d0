import { View } from 'react-native';
import { ALL_SPORTS, SPORTS } from '../../constants/sports';
import { RADIUS, SPACING } from '../../theme/layout';
import { applyOpacity } from '../../theme/palettes';
import { useStyles } from '../../theme/ThemeContext';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function SportField({ value, onChange }) {
  const styles = useStyles(createStyles);

  function selectSport(sport) {
    playSelectionHaptic();
    onChange(sport);
  }

  return (
    <View role="radiogroup" aria-label="Sport" style={styles.row}>
      {ALL_SPORTS.map((sport) => (
        <Touchable
          key={sport}
          role="radio"
          aria-label={SPORTS[sport].label}
          aria-checked={sport === value}
          style={[styles.tile, sport === value && styles.selectedTile]}
          onPress={() => selectSport(sport)}
        >
          <Icon name={sport} size={24} color={sport} />
          <AppText
            maxFontSizeMultiplier={1.5}
            variant="captionStrong"
            color={sport === value ? 'onSurface' : 'onSurfaceSecondary'}
          >
            {SPORTS[sport].label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = (colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceContainer,
  },
  selectedTile: { borderColor: colors.tint, backgroundColor: applyOpacity(colors.tint, 0.12) },
});
