import Section from '../core/Section'
import Text from '../core/Text'

export default function RecipeNotes({ notes }) {
  if (notes.trim() === '') return null
  return (
    <Section title='Your notes'>
      <Text>{notes}</Text>
    </Section>
  )
}
