import Span from '../core/Span'
import Text from '../core/Text'

/** A DisplayLine, with its amounts in bold and its note muted. */
export default function LineText({ line, ...textProps }) {
  return (
    <Text {...textProps}>
      {line.segments.map(({ type, text }, index) => (
        <Span key={index} isBold={type === 'amount'} color={type === 'note' ? 'textMuted' : undefined}>
          {text}
        </Span>
      ))}
    </Text>
  )
}
