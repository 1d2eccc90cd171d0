import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a button by default, dimmed while it is pressed, or disabled and not busy. */
export function Touchable({ style, disabled, ...pressableProps }) {
  const isUnavailable = disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isUnavailable && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});
