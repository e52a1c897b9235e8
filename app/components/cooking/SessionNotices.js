import { useStores } from '../../context/StoresContext'
import { describeScale } from '../../domain/recipe/scaling'
import { useAction } from '../../hooks/core/useAction'
import Button from '../core/Button'
import Card from '../core/Card'
import Notice from '../core/Notice'
import Text from '../core/Text'
import RuleWarnings from '../rules/RuleWarnings'

/** What the cook should know before going on: broken rules, the scale, and a change since the session began. */
export default function SessionNotices({ recipe, session, violations }) {
  const { cookingStore } = useStores()
  const restart = useAction(() => cookingStore.restartSession(recipe))
  const isCurrentVariant = session.variantId === recipe.variant.id
  const isAbandoned = session.isStored && !cookingStore.isInProgress(recipe.id)
  const scaleTarget = isCurrentVariant ? recipe.scaleTarget : null
  const scaleText = describeScale(session.variant.parsedRecipe, session.servings, scaleTarget)
  return (
    <>
      <RuleWarnings violations={violations} />
      {scaleText && <Notice icon='scale'>{scaleText}</Notice>}
      {isAbandoned && (
        <Card>
          <Text>You left this dish here a while ago.</Text>
          <Button variant='raised' label='Start over' onPress={restart.run} />
        </Card>
      )}
      {!isCurrentVariant && (
        <Card>
          <Text>The recipe has changed. These are still the steps that you started with.</Text>
          <Button variant='raised' label={`Start over with “${recipe.variant.label}”`} onPress={restart.run} />
        </Card>
      )}
    </>
  )
}
