import { formatLocalDate, toLocalDate } from '../../../lib/localDate'

const MAX_EXCERPT_LENGTH = 60

function createExcerpt(text) {
  const characters = [...text.replace(/\s+/g, ' ').trim()]
  const suffix = characters.length > MAX_EXCERPT_LENGTH ? '…' : ''
  return characters.slice(0, MAX_EXCERPT_LENGTH).join('').trimEnd() + suffix
}

/** Names a chat after its recipe, or else after its first message. */
export function describeChat({ recipeTitle, firstText, updatedAt }) {
  const date = formatLocalDate(toLocalDate(new Date(updatedAt)))
  const excerpt = createExcerpt(firstText)
  return recipeTitle
    ? { title: recipeTitle, description: `${date} · ${excerpt}` }
    : { title: excerpt, description: date }
}
