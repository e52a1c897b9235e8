import { REGISTERS } from '../../recipe/styles'
import { buildPhraseIndex, findPhrases } from '../../text/findPhrases'
import { selectNegatedRanges } from '../../text/negation'
import { tokenizeText } from '../../text/tokenizeText'
import { CONVENTIONS } from './conventions'
import { listRecipeLines } from './listRecipeLines'

function listPhrases({ name, phrases }) {
  const words = tokenizeText(name).filter(token => token.type === 'word')
  return [words.map(word => word.lemma).join(' '), ...phrases]
}

const replyIndex = buildPhraseIndex(CONVENTIONS.map(convention => [listPhrases(convention), convention.name]))
const requestIndex = buildPhraseIndex(
  CONVENTIONS.map(convention => [listPhrases(convention).concat(convention.requestPhrases ?? []), convention.name]),
)

function findConventionNames(index, texts) {
  const names = texts.flatMap(text => {
    const tokens = tokenizeText(text)
    const matches = findPhrases(index, tokens)
    const negatedMatches = selectNegatedRanges(tokens, matches, true)
    return matches.filter(match => !negatedMatches.includes(match)).map(match => match.value)
  })
  return new Set(names)
}

/**
 * Lists the conventions of other registers, except those that the user asked for or that `recipe` already has.
 * @param {string | null} register With no register, nothing is avoided.
 * @returns {string[]}
 */
export function buildAvoidList(register, { input = '', messages = [], changes = [], recipe = null } = {}) {
  if (!REGISTERS.includes(register)) return []
  const requestedNames = findConventionNames(requestIndex, [
    input,
    ...messages.filter(message => message.role === 'user').map(message => message.text),
    ...changes,
    recipe?.title ?? '',
  ])
  const presentNames = findConventionNames(replyIndex, recipe ? listRecipeLines(recipe) : [])
  return CONVENTIONS.filter(convention => !convention.registers.includes(register))
    .map(convention => convention.name)
    .filter(name => !requestedNames.has(name) && !presentNames.has(name))
}

/** Returns the entries of `avoidList` that any of `texts` uses. A negated mention is not a use. */
export function findAvoidedConventions(texts, avoidList) {
  const usedNames = findConventionNames(replyIndex, texts)
  return avoidList.filter(name => usedNames.has(name))
}
