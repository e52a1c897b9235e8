import { TouchableRipple } from 'react-native-paper'

/** The base of every control: press feedback, an accessibility role and the disabled state. */
export default function Touchable({ role = 'button', isDisabled = false, onPress, children, ...pressableProps }) {
  return (
    <TouchableRipple
      borderless
      role={role}
      disabled={isDisabled}
      aria-disabled={isDisabled}
      onPress={() => onPress()}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  )
}
