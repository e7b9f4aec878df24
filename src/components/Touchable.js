import { Pressable, StyleSheet } from "react-native";

/** The base of every control: a role, a 48 dp target and press feedback. */
export default function Touchable({ role = "button", style, ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: 48, minHeight: 48 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.55 },
});
