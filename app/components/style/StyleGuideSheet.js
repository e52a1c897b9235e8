import { StyleSheet, View } from 'react-native'

import {
  EFFORT_DESCRIPTIONS,
  EFFORT_LABELS,
  EFFORTS,
  REGISTER_DESCRIPTIONS,
  REGISTERS,
} from '../../domain/recipe/styles'
import { spacing } from '../../style/tokens'
import Section from '../core/Section'
import Sheet from '../core/Sheet'
import Span from '../core/Span'
import Text from '../core/Text'
import RegisterBadge from './RegisterBadge'

export default function StyleGuideSheet({ onClose }) {
  return (
    <Sheet title='Styles of cooking' onClose={onClose}>
      <Text color='textMuted'>
        Saltbox suggests one for a recipe where it can, and the assistant keeps to the one you choose.
      </Text>
      {REGISTERS.map(register => (
        <View key={register} style={styles.register}>
          <RegisterBadge register={register} />
          <Text>{REGISTER_DESCRIPTIONS[register]}</Text>
        </View>
      ))}
      <Section title='Effort'>
        {EFFORTS.map(effort => (
          <Text key={effort}>
            <Span isBold>{EFFORT_LABELS[effort]}.</Span> {EFFORT_DESCRIPTIONS[effort]}
          </Text>
        ))}
      </Section>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  register: { alignItems: 'flex-start', gap: 2, marginTop: spacing.xs },
})
