import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import Card from '../core/Card'
import Text from '../core/Text'
import RuleWarnings from '../rules/RuleWarnings'
import LargeButton from './LargeButton'

/** What the cook should know before going on: broken rules, and a recipe that has changed since the session began. */
export default function SessionNotices({ recipe, session, violations }) {
  const { cookingStore } = useStores()
  const restart = useAction(() => cookingStore.restartSession(recipe))
  return (
    <>
      <RuleWarnings violations={violations} />
      {session.variantId !== recipe.variant.id && (
        <Card>
          <Text>The recipe has changed. These are still the steps that you started with.</Text>
          <LargeButton variant='raised' label={`Start over with “${recipe.variant.label}”`} onPress={restart.run} />
        </Card>
      )}
    </>
  )
}
