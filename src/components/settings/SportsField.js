import { useController } from 'react-hook-form';
import { SPORTS, TRAINING_SPORTS } from '../../constants/sports';
import { RADIUS, SPACING } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from '../AppText';
import { Field } from '../form/Field';
import { FieldRow } from '../form/FieldRow';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** A multiple choice of sports, bound to the field `sports`. The value keeps the order of selection. */
export function SportsField({ control, label }) {
  const styles = useStyles(createStyles);
  const {
    field: { value: sports, onChange },
    fieldState: { error },
  } = useController({ control, name: 'sports' });

  function toggleSport(sport) {
    playSelectionHaptic();
    onChange(sports.includes(sport) ? sports.filter((other) => other !== sport) : [...sports, sport]);
  }

  return (
    <Field label={label} error={error?.message}>
      <FieldRow>
        {TRAINING_SPORTS.map((sport) => {
          const isSelected = sports.includes(sport);
          return (
            <Touchable
              key={sport}
              role="checkbox"
              aria-label={SPORTS[sport].label}
              aria-checked={isSelected}
              style={[styles.tile, isSelected && styles.selectedTile, error && styles.invalidTile]}
              onPress={() => toggleSport(sport)}
            >
              <Icon name={sport} size={30} color={sport} />
              <AppText variant="bodyStrong">{SPORTS[sport].label}</AppText>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={18}
                color={isSelected ? 'tint' : 'onSurfaceTertiary'}
                style={styles.checkmark}
              />
            </Touchable>
          );
        })}
      </FieldRow>
    </Field>
  );
}

const createStyles = (colors) => ({
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceContainer,
  },
  selectedTile: { borderColor: colors.tint },
  invalidTile: { borderColor: colors.statusError },
  checkmark: { position: 'absolute', top: 6, right: 6 },
});
