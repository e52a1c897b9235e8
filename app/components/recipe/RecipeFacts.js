import { StyleSheet, View } from 'react-native'

import { describeYield, listStatedTimes } from '../../domain/recipe/recipeFacts'
import { formatRecipeTime, getRecipeTime } from '../../domain/recipe/recipeTime'
import { capitalizeText } from '../../domain/text/strings'
import { spacing } from '../../style/tokens'
import Icon from '../core/Icon'
import Text from '../core/Text'
import RegisterBadge from '../style/RegisterBadge'

function Fact({ icon, text, isBold = false }) {
  return (
    <View style={styles.fact}>
      {icon && <Icon name={icon} size={16} color='accent' />}
      <Text variant='caption' color={isBold ? 'text' : 'textMuted'} isBold={isBold} style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

/** The register, times, yield and any `rating` of a recipe that is shown at `servings`. */
export default function RecipeFacts({ parsedRecipe, servings = parsedRecipe.servings, rating = null }) {
  const { register, prepMinutes, cookMinutes } = parsedRecipe
  const time = getRecipeTime(parsedRecipe)
  const hasBreakdown = time?.minutes !== prepMinutes && time?.minutes !== cookMinutes
  const facts = [
    { icon: 'clock-outline', text: time && capitalizeText(formatRecipeTime(time)), isBold: true },
    { text: hasBreakdown && listStatedTimes({ prepMinutes, cookMinutes }).join(' · ') },
    { icon: 'bowl-outline', text: describeYield(parsedRecipe, servings), isBold: true },
    { icon: 'star', text: rating && `Rated ${rating}` },
  ].filter(fact => fact.text)
  if (!register && facts.length === 0) return null

  return (
    <View style={styles.facts}>
      <RegisterBadge register={register} />
      {facts.map((fact, index) => (
        <Fact key={index} {...fact} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md, rowGap: spacing.xs },
  fact: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
})
