import Section from '../core/Section'
import Text from '../core/Text'
import DrinkDetails from '../drinks/DrinkDetails'
import Paragraphs from './Paragraphs'
import RecipePart from './RecipePart'
import SubstitutionLadder from './SubstitutionLadder'

/**
 * The instructions of a variant. `displayRecipe` and `violations` come from useRecipeView. `ingredientsAction` sits
 * beside the first list of ingredients, and `advice` before the steps that follow it. `partProps` go to every RecipePart.
 */
export default function RecipeBody({
  parsedRecipe,
  displayRecipe,
  renderPartAction,
  ingredientsAction,
  advice,
  ...partProps
}) {
  const { parts, servings, techniqueSummary, substitutionLadder, authorNotes } = displayRecipe
  const firstListIndex = Math.max(
    0,
    parts.findIndex(part => part.ingredients.length > 0),
  )
  return (
    <>
      {parsedRecipe.drinkSpec && (
        <DrinkDetails parsedRecipe={parsedRecipe} servings={servings} units={displayRecipe.units} />
      )}
      {techniqueSummary && (
        <Section title='Technique'>
          <Text>{techniqueSummary}</Text>
        </Section>
      )}
      {parts.map((part, partIndex) => (
        <RecipePart
          key={partIndex}
          part={part}
          partIndex={partIndex}
          partCount={parts.length}
          action={parts.length > 1 && renderPartAction?.(partIndex)}
          ingredientsAction={partIndex === firstListIndex && ingredientsAction}
          advice={partIndex === firstListIndex && advice}
          {...partProps}
        />
      ))}
      {Boolean(authorNotes) && (
        <Section title='Author’s notes'>
          <Paragraphs text={authorNotes} />
        </Section>
      )}
      {substitutionLadder && <SubstitutionLadder ladder={substitutionLadder} />}
    </>
  )
}
