import { formatYield } from '../../domain/recipe/recipeYield'
import { formatFactor } from '../../domain/recipe/scaling'
import Button from '../core/Button'
import Screen from '../core/Screen'
import ScrollBody from '../core/ScrollBody'
import Text from '../core/Text'

/** The frame of a screen on which the cook types a scale. `servings` previews the result, once there is one. */
export default function ScaleForm({ title, parsedRecipe, servings, onSubmit, children }) {
  const footer = (
    <>
      {servings !== undefined && (
        <Text aria-live='polite'>
          {formatFactor(servings / parsedRecipe.servings)} the recipe: {formatYield(parsedRecipe, servings)}
        </Text>
      )}
      <Button label='Scale recipe' onPress={onSubmit} />
    </>
  )
  return (
    <Screen isModal title={title} footer={footer}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  )
}
