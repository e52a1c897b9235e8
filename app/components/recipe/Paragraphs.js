import { useState } from 'react'

import Button from '../core/Button'
import Text from '../core/Text'

const COLLAPSED_PARAGRAPH_COUNT = 20

/** Gives each line of `text` its own view, since iOS leaves a very tall text view blank. */
export default function Paragraphs({ text }) {
  const [isExpanded, setIsExpanded] = useState(false)
  const paragraphs = text.split('\n').filter(line => line.trim() !== '')
  const visibleParagraphs = isExpanded ? paragraphs : paragraphs.slice(0, COLLAPSED_PARAGRAPH_COUNT)
  return (
    <>
      {visibleParagraphs.map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
      {visibleParagraphs.length < paragraphs.length && (
        <Button variant='text' label='Show the rest' onPress={() => setIsExpanded(true)} />
      )}
    </>
  )
}
