import { getTerm, isInRange } from '../../../text/tokenQueries'
import {
  followsPassive,
  isCompared,
  isDefinite,
  isDishUnderDiscussion,
  isInDefinition,
  isMeasured,
} from './mentionContext'
import { ANAPHORS } from './proseWords'
import { ENDORSEMENTS, hasCue, splitClauses } from './splitClauses'

/** @import { Mention } from './findMentions' */

const WARNINGS = ['prohibition', 'caution']
const DESCRIPTIONS = ['habit', 'generality', 'composition']
const LIST_ITEM = /^([-•]|\d+[.)])\s/

function isNewFood(sentence, mention) {
  return !mention.isNegated && !isDefinite(sentence, mention)
}

/** Returns what later clauses say about the foods of `clause`: those that have no food of their own refer back. */
function readFollowingClauses(sentence, clause) {
  const { tokens, mentions, clauses } = sentence
  const laterClauses = clauses.slice(clauses.indexOf(clause) + 1)
  const listOwnMentions = other => mentions.filter(mention => isInRange(other, mention.startIndex))
  const listLeadingCues = other =>
    other.cues.filter(cue => listOwnMentions(other).every(mention => cue.startIndex < mention.startIndex))
  const refersBack = other =>
    listOwnMentions(other).every(mention => mention.food?.isDish || isDefinite(sentence, mention)) &&
    tokens.slice(other.startIndex, other.endIndex).some(token => ANAPHORS.has(token.normalized))
  const isEndorsement = ({ cues }) => cues.length > 0 && cues.every(cue => ENDORSEMENTS.includes(cue.value))
  return {
    cues: laterClauses.flatMap(listLeadingCues),
    isEndorsed: laterClauses.some(other => refersBack(other) && isEndorsement(other)),
    changesSubject: laterClauses.some(
      other => ['consequence', 'opposition'].includes(other.type) && !refersBack(other),
    ),
  }
}

/** Whether `sentence` turns from the food of the one before, to another food or to a warning. */
function changesSubject(sentence) {
  const cues = sentence.clauses.flatMap(clause => clause.cues)
  if (hasCue(cues, [...WARNINGS, 'contrast'])) return true
  const refersBack = cues[0]?.value === 'suggestion' && ANAPHORS.has(getTerm(sentence.tokens, cues[0].endIndex))
  return !refersBack && sentence.mentions.some(mention => isNewFood(sentence, mention))
}

/**
 * Decides by the nearest explicit cue: those before the food, then those after it.
 * @returns {boolean | null} Whether the food is recommended, or null for a plain statement.
 */
function judgeByCues(sentence, mention, { clause, following }) {
  const cuesBefore = clause.cues.filter(cue => cue.startIndex < mention.startIndex)
  const cuesAfter = clause.cues.filter(cue => cue.startIndex >= mention.endIndex)
  const [nextCue] = cuesAfter

  if (hasCue(cuesBefore, [...WARNINGS, 'premise'])) return false
  if (clause.type === 'background' || hasCue(cuesBefore, ['habit'])) return following.isEndorsed
  if (hasCue(cuesBefore, ['suggestion']) || nextCue?.value === 'reassurance') return true
  if (clause.isInWarningList || hasCue(cuesAfter.concat(following.cues), ['prohibition'])) return false
  const isReplacement = nextCue?.value === 'contrast' && nextCue.startIndex === mention.endIndex
  if (nextCue?.value === 'praise' || isReplacement || following.isEndorsed) return true
  if (hasCue(cuesAfter, ['caution']) || followsPassive(sentence, mention)) return false
  if (LIST_ITEM.test(sentence.text) && clause.cues.length === 0) return true
  if (isMeasured(sentence, mention) || cuesBefore.at(-1)?.value === 'praise') return true
  if (nextCue?.value === 'prediction' && !isDefinite(sentence, mention)) return true
  if (hasCue(clause.cues, DESCRIPTIONS) || hasCue(cuesBefore, ['possession', 'negation'])) return false
  return nextCue?.value === 'negation' && nextCue.startIndex === mention.endIndex ? false : null
}

/** A plain statement such as "barley makes the soup more filling" is advice, unless it explains or leads elsewhere. */
function isAdvice(sentence, mention, { following, nextSentence }) {
  if (isDefinite(sentence, mention) || isInDefinition(sentence, mention)) return false
  if (sentence.mentions.some(other => other.isNegated && other.food === mention.food)) return false
  if (following.changesSubject || sentence.clauses.some(other => hasCue(other.cues, WARNINGS))) return false
  return !hasCue(following.cues, ['contrast']) && !(nextSentence && changesSubject(nextSentence))
}

function isRecommended(sentence, mention, nextSentence) {
  const clause = sentence.clauses.find(candidate => isInRange(candidate, mention.startIndex))
  const context = { clause, following: readFollowingClauses(sentence, clause), nextSentence }
  return judgeByCues(sentence, mention, context) ?? isAdvice(sentence, mention, context)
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
