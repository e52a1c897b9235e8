import { formatHeading, isHeading } from '../../html/textLines.js'

const MIN_COPY_LENGTH = 2

/** A template with one layout for phones and another for print marks up the whole list twice. */
function removeSecondCopy(lines) {
  const firstHalf = lines.slice(0, lines.length / 2)
  const isDoubled = firstHalf.join('\n') === lines.slice(firstHalf.length).join('\n')
  return isDoubled && firstHalf.length >= MIN_COPY_LENGTH ? firstHalf : lines
}

/** Drops a second copy of the list, and each heading that repeats the one above it. The first is compared to `title`. */
export function removeRepetition(lines, title) {
  let currentHeading = formatHeading(title ?? '')
  return removeSecondCopy(lines).filter(line => {
    if (line === currentHeading) return false
    if (isHeading(line)) currentHeading = line
    return true
  })
}
