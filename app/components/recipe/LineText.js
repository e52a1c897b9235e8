import { formatSegment } from '../../domain/recipe/formatDisplayLine'
import Span from '../core/Span'
import Text from '../core/Text'

/** A DisplayLine, with its amounts in bold and its note muted. */
export default function LineText({ line, ...textProps }) {
  return (
    <Text {...textProps}>
      {line.segments.map((segment, index) => (
        <Span key={index} isBold={segment.type === 'amount'} color={segment.type === 'note' ? 'textMuted' : undefined}>
          {formatSegment(segment)}
        </Span>
      ))}
    </Text>
  )
}
