import { formatDisplayLine } from '../../recipe/formatDisplayLine'

function joinLines(lines) {
  return lines.filter(Boolean).join('\n')
}

function renderList(title, lines) {
  return lines.length > 0 && joinLines([title, ...lines])
}

function renderLine(line) {
  const { isHeading, text, number } = line
  if (isHeading) return text.endsWith(':') ? text : `${text}:`
  return `${number ? `${number}.` : '•'} ${formatDisplayLine(line)}`
}

function renderPart({ title, leadTime, ingredients, steps }) {
  return [
    joinLines([title.toUpperCase(), leadTime]),
    renderList('Ingredients', ingredients.map(renderLine)),
    renderList('Steps', steps.map(renderLine)),
  ]
}

function renderDrink({ attributes, batchAdvice }) {
  const attributeLines = attributes.map(({ label, value }) => `${label}: ${value}`)
  return joinLines([...attributeLines, batchAdvice && `${batchAdvice.title}. ${batchAdvice.text}`])
}

function renderSubstitution({ ingredient, options }) {
  return [`${ingredient}:`, ...options.map((option, index) => `${index + 1}. ${option}`)]
}

/**
 * Renders plain text for a message or a note.
 * @param {import('./buildRecipeDocument').RecipeDocument} recipeDocument
 */
export function renderText(recipeDocument) {
  const { title, subtitle, scalingAdvice, warnings, advice, drink, techniqueSummary } = recipeDocument
  const paragraphs = [
    joinLines([title, subtitle, ...recipeDocument.factLines, scalingAdvice]),
    joinLines(recipeDocument.descriptionLines),
    ...[...warnings, ...advice].map(notice => renderList(notice.title, notice.lines)),
    drink && renderDrink(drink),
    techniqueSummary && renderList('Technique', [techniqueSummary]),
    ...recipeDocument.parts.flatMap(renderPart),
    renderList('Notes', recipeDocument.noteLines),
    renderList("If you can't find it", recipeDocument.substitutionLadder.flatMap(renderSubstitution)),
    joinLines(recipeDocument.footerLines),
  ]
  return paragraphs.filter(Boolean).join('\n\n')
}
