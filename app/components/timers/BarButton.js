import { Pressable, StyleSheet } from 'react-native'

/** A control on the timer bar, at least `size` square. It dims when pressed, since a ripple is invisible there. */
export default function BarButton({ size, style, onPress, ...pressableProps }) {
  return (
    <Pressable
      role='button'
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, { minWidth: size, minHeight: size }, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
})
