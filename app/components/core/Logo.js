import Span from './Span'
import Text from './Text'

export default function Logo({ variant = 'title' }) {
  return (
    <Text variant={variant}>
      Salt<Span color='accent'>box</Span>
    </Text>
  )
}
