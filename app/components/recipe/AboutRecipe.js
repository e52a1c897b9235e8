import Section from '../core/Section'
import Paragraphs from './Paragraphs'
import RecipeLabels from './RecipeLabels'
import SourceLink from './SourceLink'

/** The description, effort, tags and source. Renders nothing without any. */
export default function AboutRecipe({ recipeText, tags = [] }) {
  const { description, effort, sourceName, sourceUrl } = recipeText
  const hasLabels = Boolean(effort) || tags.length > 0
  const hasSource = Boolean(sourceName || sourceUrl)
  if (!description && !hasLabels && !hasSource) return null
  return (
    <Section title='About this recipe'>
      {description && <Paragraphs text={description} />}
      {hasLabels && <RecipeLabels effort={effort} tags={tags} />}
      {hasSource && <SourceLink name={sourceName} url={sourceUrl} />}
    </Section>
  )
}
