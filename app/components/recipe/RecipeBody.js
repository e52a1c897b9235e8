import Section from '../core/Section'
import Text from '../core/Text'
import DrinkDetails from '../drinks/DrinkDetails'
import RecipePart from './RecipePart'
import SubstitutionLadder from './SubstitutionLadder'

/** Everything that a variant holds below its title. `displayRecipe` and `violations` come from useRecipeView. */
export default function RecipeBody({ parsedRecipe, displayRecipe, violations, renderPartAction }) {
  const { parts, servings, techniqueSummary, substitutionLadder } = displayRecipe
  return (
    <>
      {parsedRecipe.drinkSpec && <DrinkDetails parsedRecipe={parsedRecipe} servings={servings} />}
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
          violations={violations}
          action={parts.length > 1 && renderPartAction?.(partIndex)}
        />
      ))}
      {substitutionLadder && <SubstitutionLadder ladder={substitutionLadder} />}
    </>
  )
}
