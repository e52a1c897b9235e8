import { hasTrait } from '../../../foods/foodTable'
import { buildKeyIndex, buildPhraseIndex, findPhrases, hasPhrase } from '../../../text/findPhrases'
import { getTokensBefore } from '../../../text/tokenQueries'
import { GREEN_PART_PHRASES } from './conditionWords'

const MAX_CLAIM_DISTANCE = 5
const MAX_CLAIM_GAP = 1

const claimIndex = buildKeyIndex({ low_fodmap: 'low fodmap, fodmap friendly', halal: 'halal', kosher: 'kosher' }, [
  'non halal',
  'not halal',
  'non kosher',
  'not kosher',
  'kosher salt',
])
const greenPartIndex = buildPhraseIndex([[GREEN_PART_PHRASES]])

function isGreenPart(tokens, food) {
  if (!hasTrait(food, 'greenTopped')) return false
  return hasPhrase(greenPartIndex, tokens) && !tokens.some(token => token.lemma === 'white')
}

/**
 * Returns the key of the one of RULE_GROUPS that the wording of `phrase` satisfies although its food would not: "halal
 * sausages", "low-FODMAP stock". Unlike "vegan", such a claim says nothing about allergens.
 * @returns {string | undefined}
 */
export function findExemptGroup(tokens, { food, startIndex }) {
  if (isGreenPart(tokens, food)) return 'low_fodmap'
  const previousTokens = getTokensBefore(tokens, startIndex, MAX_CLAIM_DISTANCE)
  const claim = findPhrases(claimIndex, previousTokens).at(-1)
  const gap = claim && previousTokens.slice(claim.endIndex)
  if (!gap || gap.length > MAX_CLAIM_GAP || gap.some(token => token.type !== 'word' || token.lemma === 'or'))
    return undefined
  return claim.value === 'low_fodmap' || hasTrait(food, 'certifiable') ? claim.value : undefined
}
