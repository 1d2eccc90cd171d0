import { StyleSheet, View } from 'react-native';

/** Creates the date picker adapter for iOS: the system's compact picker, which draws its own value. */
export function createIosDatePicker(DateTimePicker) {
  function DateTimeInput({
    value,
    mode,
    minimumDate,
    maximumDate,
    onChange,
    accessibilityLabel,
    colorScheme,
    accentColor,
  }) {
    return (
      <View style={styles.container}>
        <DateTimePicker
          display="compact"
          mode={mode}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onValueChange={(event, date) => onChange(date)}
          accessibilityLabel={accessibilityLabel}
          themeVariant={colorScheme}
          accentColor={accentColor}
        />
      </View>
    );
  }

  return { DateTimeInput };
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 44, alignItems: 'flex-start', justifyContent: 'center' },
});
