import { useState } from 'react'
import { View } from 'react-native'

import Chip from '../core/Chip'
import ChipRow from '../core/ChipRow'
import Section from '../core/Section'
import Text from '../core/Text'
import TextField from '../core/TextField'

function removeOption(ladder, entry, removedOption) {
  const options = entry.options.filter(option => option !== removedOption)
  return ladder
    .map(other => (other === entry ? { ...entry, options } : other))
    .filter(other => other.options.length > 0)
}

/** The technique summary and substitutions. Renders nothing for a recipe that came without them. */
export default function ElevationFields({ form, onChange }) {
  const { techniqueSummary, substitutionLadder } = form
  const [isVisible] = useState(techniqueSummary !== '' || substitutionLadder.length > 0)
  if (!isVisible) return null

  return (
    <Section title='Technique and substitutions'>
      <TextField
        multiline
        label='Technique'
        value={techniqueSummary}
        onChangeText={text => onChange({ techniqueSummary: text })}
      />
      {substitutionLadder.map((entry, entryIndex) => (
        <View key={entryIndex}>
          <Text variant='caption' color='textMuted' isBold>
            In place of {entry.ingredient}
          </Text>
          <ChipRow>
            {entry.options.map((option, index) => (
              <Chip
                key={index}
                label={option}
                aria-label={`Remove substitution ${option}`}
                trailingIcon='close'
                onPress={() => onChange({ substitutionLadder: removeOption(substitutionLadder, entry, option) })}
              />
            ))}
          </ChipRow>
        </View>
      ))}
    </Section>
  )
}
