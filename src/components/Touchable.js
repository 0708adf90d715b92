import { Pressable, StyleSheet } from 'react-native';

/** A Pressable that dims while pressed or disabled and calls `onPress` without the event. */
export function Touchable({
  role = 'button',
  disabled,
  onPress,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
