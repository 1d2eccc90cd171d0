import { format, isValid, parseISO } from 'date-fns';
import { useState } from 'react';
import { Text } from 'react-native';

const INPUTS_BY_MODE = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

/** Stands in for the native date pickers with `displayText` under the browser's own, transparent input. */
export function BrowserDateTimeInput({
  value,
  mode,
  minimumDate,
  maximumDate,
  onChange,
  accessibilityLabel,
  displayText,
  colorScheme,
  textStyle,
}) {
  // While the athlete types, the input holds incomplete text that is not a date yet.
  const [draftText, setDraftText] = useState(null);
  const { type, pattern } = INPUTS_BY_MODE[mode];

  function handleChange({ target }) {
    const date = parseISO(target.value);
    setDraftText(isValid(date) ? null : target.value);
    if (isValid(date)) onChange(date);
  }

  return (
    <>
      <Text aria-hidden maxFontSizeMultiplier={1.6} style={textStyle}>
        {displayText}
      </Text>
      <input
        type={type}
        aria-label={accessibilityLabel}
        value={draftText ?? format(value, pattern)}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        onChange={handleChange}
        onBlur={() => setDraftText(null)}
        onClick={({ target }) => target.showPicker()}
        style={{ ...inputStyle, colorScheme }}
      />
    </>
  );
}

const inputStyle = { position: 'absolute', inset: 0, width: '100%', opacity: 0 };
