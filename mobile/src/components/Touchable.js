import { Pressable, StyleSheet } from 'react-native';

/** A button surface that dims while pressed. */
export function Touchable({ style, role = 'button', ...props }) {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
