import { StyleSheet, View } from 'react-native';

/** Creates the date picker adapter for iOS: the system's compact picker, which draws its own value. */
export function createIosDatePicker(DateTimePicker) {
  function DateTimeInput({ onChange, colorScheme, displayText, textStyle, ...pickerProps }) {
    return (
      <View style={styles.container}>
        <DateTimePicker
          {...pickerProps}
          display="compact"
          onValueChange={(event, date) => onChange(date)}
          themeVariant={colorScheme}
        />
      </View>
    );
  }

  return { DateTimeInput };
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 44, alignItems: 'flex-start', justifyContent: 'center' },
});
