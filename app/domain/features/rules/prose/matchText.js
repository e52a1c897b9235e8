import { parseSubject } from '../../../foods/parseSubject'
import { createWordSet } from '../../../text/wordLists'
import { addMeatWithDairy } from '../conditions/meatWithDairy'
import { findUncookedMentions } from '../conditions/uncookedFoods'
import { matchRules } from '../matchRules'
import { scanLine } from '../scanLine'
import { findMentions } from './findMentions'

const OBJECT_PRONOUNS = createWordSet('it them')

function scanSentence({ text, tokens, mentions, absentRanges }, isChecked, antecedents = []) {
  const phrases = mentions.map(mention => (isChecked(mention) ? mention : { ...mention, role: 'mention' }))
  const isUsed = phrase => phrase.role !== 'mention'
  const sentence = { tokens, phrases, absentRanges: absentRanges.concat(phrases.filter(phrase => !isUsed(phrase))) }
  const line = scanLine({ text }, [sentence], isUsed, antecedents)
  return { ...line, foods: line.foods.concat(findUncookedMentions({ text, tokens, phrases: phrases.filter(isUsed) })) }
}

/**
 * Scans each of `sentences` for the foods of `selectedMentions`.
 * @returns {import('../scanLine').ScannedLine[]}
 */
export function scanSentences(sentences, selectedMentions) {
  const selection = new Set(selectedMentions)
  const isSelected = mention => selection.has(mention)
  return sentences.map((sentence, index) => {
    // In "Soak them in buttermilk", the foods of the sentence before are in the same dish.
    const hasPronoun = index > 0 && sentence.tokens.some(token => OBJECT_PRONOUNS.has(token.normalized))
    const antecedents = hasPronoun
      ? sentences[index - 1].mentions.filter(mention => mention.food && isSelected(mention))
      : []
    const line = scanSentence(sentence, isSelected, antecedents)
    const antecedentFoods = antecedents.map(({ food, excludedIds }) => ({ id: food.id, excludedIds }))
    return addMeatWithDairy([line], line.foods.concat(antecedentFoods))[0]
  })
}

/**
 * Checks running text against `rules`.
 * @param {object} options
 * @param {(sentences: object[]) => object[]} options.selectMentions Selects the mentions that can break a rule.
 * @param {(mention: object) => boolean} options.isNoted Whether any other mention gives a label check with `isMention`.
 * @returns {import('../matchRules').Violation[]} At most one for each sentence and rule.
 */
export function matchText(text, rules, { selectMentions, isNoted }) {
  if (rules.length === 0) return []
  const literalWords = rules
    .flatMap(rule => parseSubject(rule.subject).phrases)
    .map(phrase => phrase.trim().split(' ')[0])
  const sentences = findMentions(text, new Set(literalWords))
  return scanSentences(sentences, selectMentions(sentences)).flatMap((line, index) => {
    const violations = matchRules({ lines: [line] }, rules)
    if (sentences[index].mentions.length === 0) return violations
    const notes = matchRules({ lines: [scanSentence(sentences[index], isNoted)] }, rules)
      .filter(note => note.severity === 'contains' && !violations.some(violation => violation.rule === note.rule))
      .map(note => ({ ...note, severity: 'check_label', isMention: true }))
    return violations.concat(notes)
  })
}
