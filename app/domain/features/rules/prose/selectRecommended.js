import { getComposition } from '../../../foods/getComposition'
import { buildPhraseIndex, findPhrases } from '../../../text/findPhrases'
import { matchPhrase } from '../../../text/phraseIndex'
import { getTerm, getTokensBefore, isInRange } from '../../../text/tokenQueries'
import {
  ANAPHORS,
  COMPARISON_PREFIXES,
  COMPARISON_SUFFIXES,
  COPULAS,
  DEMONSTRATIVES,
  PORTION_WORDS,
  QUALITY_WORDS,
} from './proseWords'
import { splitClauses } from './splitClauses'

/** @import { Mention } from './findMentions' */

const WARNINGS = ['prohibition', 'caution']
const DESCRIPTIONS = ['habit', 'generality', 'composition']
const ENDORSEMENTS = ['suggestion', 'reassurance', 'praise']
const MAX_PREFIX_LENGTH = 2
const LIST_ITEM = /^([-•]|\d+[.)])\s/

const prefixIndex = buildPhraseIndex([[COMPARISON_PREFIXES]])
const suffixIndex = buildPhraseIndex([[COMPARISON_SUFFIXES]])

function hasCue(cues, values) {
  return cues.some(cue => values.includes(cue.value))
}

/** Whether the food is only a standard for another: "crisper than wheat flour", "all the crunch of celery". */
function isCompared({ tokens }, { nounPhrase }) {
  const previousTokens = getTokensBefore(tokens, nounPhrase.startIndex + 1, MAX_PREFIX_LENGTH + 1)
  const hasPrefix = findPhrases(prefixIndex, previousTokens).some(match => match.endIndex >= previousTokens.length - 1)
  const quality = getTerm(tokens, nounPhrase.startIndex - 1) === 'of' && getTerm(tokens, nounPhrase.startIndex - 2)
  const isQuality = quality && (QUALITY_WORDS.has(quality) || quality.endsWith('ness'))
  return hasPrefix || isQuality || matchPhrase(suffixIndex, tokens, nounPhrase.endIndex) !== null
}

/** Whether it names what is being cooked ("this puttanesca", "the batter"), whose recipe is checked on its own. */
function isDishUnderDiscussion({ tokens }, { food, isAmbiguous, nounPhrase }) {
  if (!food?.isDish || food.family === 'bread' || food.family === 'pasta') return false
  const article = getTerm(tokens, nounPhrase.startIndex)
  const isWholeDish = food.family === 'dish' || food.family === 'dessert'
  return isAmbiguous || (DEMONSTRATIVES.has(article) && (isWholeDish || article !== 'the'))
}

/** Whether the sentence says what one food is in terms of another: "gammon is cured pork". */
function isInDefinition({ tokens, mentions }, mention) {
  const sharesSource = ({ food }) =>
    [...getComposition(food.id).contains].some(id => getComposition(mention.food.id).contains.has(id))
  const isLinked = other =>
    tokens
      .slice(Math.min(mention.endIndex, other.endIndex), Math.max(mention.startIndex, other.startIndex))
      .some(token => COPULAS.has(token.normalized))
  return (
    mention.food !== null &&
    mentions.some(other => other.food && !other.isAmbiguous && isLinked(other) && sharesSource(other))
  )
}

/** Whether an amount is given: "a handful of peanuts", "2 eggs". */
function isMeasured({ tokens }, { nounPhrase, startIndex }) {
  const modifiers = tokens.slice(nounPhrase.startIndex, startIndex)
  return modifiers.some(token => token.type === 'number' || PORTION_WORDS.has(token.lemma))
}

/** Whether the food is new to the conversation, as "olive oil" is and "the sauce" is not. */
function isNewFood(tokens, { nounPhrase, isNegated }) {
  return !isNegated && !DEMONSTRATIVES.has(getTerm(tokens, nounPhrase.startIndex))
}

/** Returns what later clauses say about the foods of `clause`: those that have no food of their own refer back. */
function readFollowingClauses({ tokens, mentions, clauses }, clause) {
  const laterClauses = clauses.slice(clauses.indexOf(clause) + 1)
  const listOwnMentions = other => mentions.filter(mention => isInRange(other, mention.startIndex))
  const listLeadingCues = other =>
    other.cues.filter(cue => listOwnMentions(other).every(mention => cue.startIndex < mention.startIndex))
  const isEndorsement = other =>
    listOwnMentions(other).every(mention => mention.food?.isDish) &&
    tokens.slice(other.startIndex, other.endIndex).some(token => ANAPHORS.has(token.normalized)) &&
    other.cues.length > 0 &&
    other.cues.every(cue => ENDORSEMENTS.includes(cue.value))
  return {
    cues: laterClauses.flatMap(listLeadingCues),
    isEndorsed: laterClauses.some(isEndorsement),
    hasAlternative: laterClauses.some(
      other => other.type !== 'other' && listOwnMentions(other).some(mention => isNewFood(tokens, mention)),
    ),
  }
}

/** Whether `sentence` turns from the food of the one before, to another food or to a warning. */
function changesSubject({ tokens, mentions, clauses }) {
  const cues = clauses.flatMap(clause => clause.cues)
  if (hasCue(cues, [...WARNINGS, 'contrast'])) return true
  const refersBack = cues[0]?.value === 'suggestion' && ANAPHORS.has(getTerm(tokens, cues[0].endIndex))
  return !refersBack && mentions.some(mention => isNewFood(tokens, mention))
}

/** The nearest evidence decides: cues before the food, then those after it, then the rest of the text. */
function isRecommended(sentence, mention, nextSentence) {
  const clause = sentence.clauses.find(candidate => isInRange(candidate, mention.startIndex))
  const cuesBefore = clause.cues.filter(cue => cue.startIndex < mention.startIndex)
  const cuesAfter = clause.cues.filter(cue => cue.startIndex >= mention.endIndex)
  const following = readFollowingClauses(sentence, clause)

  if (hasCue(cuesBefore, [...WARNINGS, 'premise'])) return false
  if (clause.type === 'background' || hasCue(cuesBefore, ['habit'])) return following.isEndorsed
  if (hasCue(cuesBefore, ['suggestion']) || cuesAfter[0]?.value === 'reassurance') return true
  if (clause.isInWarningList || hasCue(cuesAfter.concat(following.cues), ['prohibition'])) return false
  if (cuesAfter[0]?.value === 'praise' || following.isEndorsed) return true
  if (hasCue(cuesAfter, ['caution'])) return false
  if (LIST_ITEM.test(sentence.text) && clause.cues.length === 0) return true
  if (isMeasured(sentence, mention) || cuesBefore.at(-1)?.value === 'praise') return true
  if (cuesAfter[0]?.value === 'prediction') return true
  if (hasCue(clause.cues, DESCRIPTIONS) || hasCue(cuesBefore, ['possession', 'negation'])) return false
  if (isInDefinition(sentence, mention)) return false
  if (sentence.mentions.some(other => other.isNegated && other.food === mention.food)) return false
  // A plain statement such as "butter gives shortbread its snap" is advice, unless it leads to something else.
  if (following.hasAlternative || sentence.clauses.some(other => hasCue(other.cues, WARNINGS))) return false
  return !hasCue(following.cues, ['contrast']) && !(nextSentence && changesSubject(nextSentence))
}

/** Adds `clauses`, and marks those that continue a warning that ends in a colon: "Best avoided: satay, pad thai". */
function addClauses(sentences) {
  let isInWarningList = false
  return sentences.map(sentence => {
    isInWarningList &&= LIST_ITEM.test(sentence.text)
    const clauses = splitClauses(sentence.tokens, sentence.mentions).map((clause, index, allClauses) => {
      if (getTerm(sentence.tokens, clause.startIndex) === ':' && index > 0) {
        isInWarningList ||=
          hasCue(allClauses[index - 1].cues, WARNINGS) && !hasCue(allClauses[index - 1].cues, ENDORSEMENTS)
      }
      return { ...clause, isInWarningList }
    })
    return { ...sentence, clauses }
  })
}

/**
 * Selects the mentions whose food the text proposes to eat, as opposed to warning of it, describing it or comparing
 * with it. A mention with no evidence either way is a recommendation.
 * @param {ReturnType<typeof import('./findMentions').findMentions>} sentences
 * @returns {Mention[]}
 */
export function selectRecommended(sentences) {
  return addClauses(sentences).flatMap((sentence, index, allSentences) =>
    sentence.mentions
      .filter(mention => !mention.isNegated && !mention.isFigurative && !isCompared(sentence, mention))
      .filter(mention => !isDishUnderDiscussion(sentence, mention))
      .filter(mention => isRecommended(sentence, mention, allSentences[index + 1])),
  )
}

/** Whether `clause` only gives the reason for a replacement: "the soy sauce contains wheat, so use tamari". */
function isReasonForChange(clause, clauses) {
  if (hasCue(clause.cues, ENDORSEMENTS) || !hasCue(clause.cues, ['composition', 'possession', 'prohibition']))
    return false
  const changes = clauses.filter(other => other !== clause && hasCue(other.cues, ['suggestion', 'prohibition']))
  return changes.some(
    change => clause.type === 'background' || (change.type === 'consequence' && change.startIndex === clause.endIndex),
  )
}

/**
 * Selects the mentions whose food a change, an idea or a title puts in the dish. That is every one that is not removed,
 * compared with, or given as the reason for a replacement.
 * @returns {Mention[]}
 */
export function selectCooked(sentences) {
  return sentences.flatMap(({ tokens, mentions }) => {
    const presentMentions = mentions.filter(mention => !mention.isNegated && !mention.isFigurative)
    if (presentMentions.length === 0) return []
    const clauses = splitClauses(tokens, mentions)
    const reasons = clauses.filter(
      clause =>
        isReasonForChange(clause, clauses) && !readFollowingClauses({ tokens, mentions, clauses }, clause).isEndorsed,
    )
    return presentMentions.filter(mention => !reasons.some(clause => isInRange(clause, mention.startIndex)))
  })
}
