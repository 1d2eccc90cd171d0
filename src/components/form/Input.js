import { useState } from 'react';
import { TextInput } from 'react-native';
import { SPACING } from '../../theme/layout';
import { useStyles, useTheme } from '../../theme/ThemeContext';
import { FONTS } from '../../theme/typography';
import { AppText } from '../AppText';
import { InputFrame } from './InputFrame';

/** A framed text input with an optional trailing `unit`. An `inputMode` of 'numeric' or 'decimal' sets figures. */
export function Input({ unit, hasError, onBlur, ...inputProps }) {
  const styles = useStyles(createStyles);
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isNumber = ['numeric', 'decimal'].includes(inputProps.inputMode);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <InputFrame isFocused={isFocused} hasError={hasError}>
      <TextInput
        style={[styles.input, isNumber && styles.numberInput, inputProps.multiline && styles.multilineInput]}
        placeholderTextColor={colors.onSurfaceTertiary}
        selectionColor={colors.tint}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={1.6}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        {...inputProps}
      />
      {Boolean(unit) && (
        <AppText aria-hidden variant="caption" color="onSurfaceTertiary">
          {unit}
        </AppText>
      )}
    </InputFrame>
  );
}

const createStyles = (colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONTS.medium,
    fontSize: 16,
    color: colors.onSurface,
  },
  numberInput: { fontFamily: FONTS.figure, fontSize: 20 },
  multilineInput: { minHeight: 96, maxHeight: 180, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
