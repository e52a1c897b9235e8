import { MAX_BAR_FONT_SCALE } from '../../style/tokens'
import Text from '../core/Text'

/** One line of text on the timer bar. */
export default function BarText(textProps) {
  return <Text color='textInverse' numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} {...textProps} />
}
