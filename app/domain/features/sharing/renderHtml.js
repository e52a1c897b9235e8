import { formatSegment } from '../../recipe/formatDisplayLine'
import { markup } from './markup'

function renderSegment(segment) {
  const { type } = segment
  const text = formatSegment(segment)
  if (type === 'amount') return markup`<b>${text}</b>`
  return type === 'note' ? markup`<span class="muted">${text}</span>` : text
}

function renderLine({ isHeading, text, segments, hint, number }) {
  if (isHeading) return markup`<h4>${text}</h4>`
  const content = [segments.map(renderSegment), hint && markup` <small>${hint}</small>`]
  if (!number) return markup`<p class="ingredient">${content}</p>`
  return markup`<p class="step"><b class="step-number">${number}</b> ${content}</p>`
}

function renderColumn(title, lines) {
  return lines.length > 0 && markup`<div class="column"><h3>${title}</h3>${lines.map(renderLine)}</div>`
}

function renderPart({ title, leadTime, ingredients, steps }) {
  return markup`<section class="part">
    ${(title || leadTime) && markup`<h2>${title} <small>${leadTime}</small></h2>`}
    <div class="columns">${renderColumn('Ingredients', ingredients)}${renderColumn('Steps', steps)}</div>
  </section>`
}

function renderParagraph(text) {
  return markup`<p>${text}</p>`
}

function renderNotice({ title, lines }, className) {
  return markup`<section class="card ${className}"><b>${title}</b>${lines.map(renderParagraph)}</section>`
}

function renderDrink({ attributes, batchAdvice }) {
  const cells = attributes.map(({ label, value }) => markup`<div><h3>${label}</h3><b>${value}</b></div>`)
  return markup`<section class="card">
    <div class="attributes">${cells}</div>
    ${batchAdvice && markup`<p class="batch-advice"><b>${batchAdvice.title}.</b> ${batchAdvice.text}</p>`}
  </section>`
}

function renderSubstitution({ ingredient, options }) {
  const items = options.map(option => markup`<li>${option}</li>`)
  return markup`<div class="columns substitution">
    <b class="column">${ingredient}</b><div class="column"><ol>${items}</ol></div>
  </div>`
}

function renderSection(title, content) {
  return markup`<section class="supplement"><h2>${title}</h2>${content}</section>`
}

/**
 * Renders a self-contained page. Every value but `stylesheet` is escaped.
 * @param {import('./buildRecipeDocument').RecipeDocument} recipeDocument
 * @param {{ stylesheet: string, photoUri: string | null }} options
 */
export function renderHtml(recipeDocument, { stylesheet, photoUri }) {
  const { title, scalingAdvice, drink, techniqueSummary, substitutionLadder, descriptionLines, noteLines } =
    recipeDocument
  return markup`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <style>${{ html: stylesheet }}</style>
</head>
<body>
  <header>
    <div>
      <h1>${title}</h1>
      <p>${recipeDocument.subtitle}</p>
      ${recipeDocument.factLines.map(renderParagraph)}
      ${scalingAdvice && markup`<p><small>${scalingAdvice}</small></p>`}
    </div>
    ${photoUri && markup`<img src="${photoUri}" alt="">`}
  </header>
  ${descriptionLines.length > 0 && markup`<section class="prose">${descriptionLines.map(renderParagraph)}</section>`}
  ${recipeDocument.warnings.map(warning => renderNotice(warning, 'warning'))}
  ${recipeDocument.advice.map(advice => renderNotice(advice, 'prose'))}
  ${drink && renderDrink(drink)}
  ${techniqueSummary && renderSection('Technique', renderParagraph(techniqueSummary))}
  ${recipeDocument.parts.map(renderPart)}
  ${noteLines.length > 0 && markup`<section class="prose"><h2>Notes</h2>${noteLines.map(renderParagraph)}</section>`}
  ${substitutionLadder.length > 0 && renderSection("If you can't find it", substitutionLadder.map(renderSubstitution))}
  <footer>
    <div>${recipeDocument.footerLines.map(renderParagraph)}</div>
    <span class="logo">Salt<span>box</span></span>
  </footer>
</body>
</html>`.html
}
