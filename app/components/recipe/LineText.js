import { formatSegment } from '../../domain/recipe/formatDisplayLine'
import Span from '../core/Span'
import Text from '../core/Text'

const SPAN_PROPS_BY_TYPE = { amount: { isBold: true }, note: { color: 'textMuted' } }

function renderSegment(segment, index) {
  const text = formatSegment(segment)
  const spanProps = SPAN_PROPS_BY_TYPE[segment.type]
  if (!spanProps) return text
  return (
    <Span key={index} {...spanProps}>
      {text}
    </Span>
  )
}

/** A DisplayLine, with its amounts in bold and its note muted. */
export default function LineText({ line, ...textProps }) {
  return <Text {...textProps}>{line.segments.map(renderSegment)}</Text>
}
