import { format, isValid, parseISO } from 'date-fns';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

const INPUTS_BY_MODE = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

/** Stands in for the native date pickers with the browser's own input. */
export function BrowserDateTimeInput({
  value,
  mode,
  minimumDate,
  maximumDate,
  onChange,
  accessibilityLabel,
  colorScheme,
  textStyle,
}) {
  // While the athlete types, the input holds incomplete text that is not a date yet.
  const [draftText, setDraftText] = useState(null);
  const { type, pattern } = INPUTS_BY_MODE[mode];
  const { color, fontFamily, fontSize } = StyleSheet.flatten(textStyle) ?? {};

  function handleChange({ target }) {
    const date = parseISO(target.value);
    setDraftText(isValid(date) ? null : target.value);
    if (isValid(date)) onChange(date);
  }

  return (
    <input
      type={type}
      aria-label={accessibilityLabel}
      value={draftText ?? format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={handleChange}
      onBlur={() => setDraftText(null)}
      style={{ ...inputStyle, color, colorScheme, fontFamily, fontSize }}
    />
  );
}

const inputStyle = {
  flexGrow: 1,
  minWidth: 0,
  minHeight: 44,
  padding: 0,
  border: 'none',
  outline: 'none',
  background: 'transparent',
};
