import Card from '../core/Card'
import Section from '../core/Section'
import Span from '../core/Span'
import Text from '../core/Text'

export default function SubstitutionLadder({ ladder }) {
  return (
    <Section title="If you can't find it">
      {ladder.map(({ ingredient, options }, ladderIndex) => (
        <Card key={ladderIndex}>
          <Text isBold>{ingredient}</Text>
          {options.map((option, index) => (
            <Text key={index}>
              <Span color='textMuted'>{index + 1}. </Span>
              {option}
            </Text>
          ))}
        </Card>
      ))}
    </Section>
  )
}
