import { describeLeadTime, getPartName } from '../../domain/recipe/parts'
import Notice from '../core/Notice'
import Section from '../core/Section'
import IngredientList from './IngredientList'
import PartHeader from './PartHeader'
import StepList from './StepList'

/** One DisplayPart of a recipe that has `partCount` of them. `action` sits in the header of a multi-part recipe. */
export default function RecipePart({ part, partIndex, partCount, violations, action }) {
  const leadTime = describeLeadTime(part)
  const hasHeader = partCount > 1 || part.name !== ''
  const flaggedIndexes = violations
    .filter(({ location }) => location?.partIndex === partIndex && location.field === 'ingredients')
    .map(({ location }) => location.lineIndex)

  return (
    <>
      {hasHeader && <PartHeader title={getPartName(part, partIndex)} caption={leadTime} action={action} />}
      {!hasHeader && leadTime && <Notice icon='clock-outline'>{leadTime}</Notice>}
      {part.ingredients.length > 0 && (
        <Section title='Ingredients'>
          <IngredientList lines={part.ingredients} flaggedIndexes={flaggedIndexes} />
        </Section>
      )}
      {part.steps.length > 0 && (
        <Section title='Steps'>
          <StepList lines={part.steps} />
        </Section>
      )}
    </>
  )
}
