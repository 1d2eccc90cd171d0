import { Pressable, StyleSheet, Text } from 'react-native';

/** Creates the date picker adapter for Android, which has one dialog for a date and one for a time. */
export function createAndroidDatePicker(DateTimePickerAndroid) {
  function DateTimeInput({ accessibilityLabel, displayText, textStyle, ...dialogProps }) {
    const { value, mode, minimumDate, maximumDate, onChange } = dialogProps;

    function openTimeDialog(pickedDate) {
      DateTimePickerAndroid.open({
        mode: 'time',
        value: pickedDate,
        onValueChange: (event, date) => onChange(date),
      });
    }

    // The date dialog keeps the time of `value`. Dismissing either dialog leaves `value` unchanged.
    function openDateDialog() {
      DateTimePickerAndroid.open({
        mode: 'date',
        value,
        minimumDate,
        maximumDate,
        onValueChange: (event, date) => (mode === 'datetime' ? openTimeDialog(date) : onChange(date)),
      });
    }

    return (
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={accessibilityLabel}
        accessibilityValue={{ text: displayText }}
        onPress={openDateDialog}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Text style={textStyle}>{displayText}</Text>
      </Pressable>
    );
  }

  return { DateTimeInput };
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, minHeight: 48, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
