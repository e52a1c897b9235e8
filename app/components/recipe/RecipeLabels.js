import { StyleSheet, View } from 'react-native'

import { EFFORT_LABELS } from '../../domain/recipe/styles'
import { spacing } from '../../style/tokens'
import Text from '../core/Text'
import RegisterBadge from '../style/RegisterBadge'

/** The register badge, then the effort level and tags. */
export default function RecipeLabels({ register, effort, tags, numberOfLines }) {
  return (
    <View style={styles.row}>
      <RegisterBadge register={register} />
      <Text variant='caption' color='textMuted' numberOfLines={numberOfLines} style={styles.text}>
        {[EFFORT_LABELS[effort], ...tags].filter(Boolean).join(' · ')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
})
