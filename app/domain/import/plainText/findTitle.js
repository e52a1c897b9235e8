import { findFoods } from '../../lexicon/findFoods'
import { createWordSet } from '../../lexicon/wordLists'
import { tokenizeText } from '../../text/tokenizeText'
import { splitSentences } from './cleanText'

const MAX_NAME_LENGTH = 70
/** A line with one of these talks to the reader and is no name of a dish. */
const CONVERSATION_WORDS =
  createWordSet(`i, im, ive, me, we, you, youll, youre, this, these, it, its, is, are, was, hi, hey,
  hello, omg, guys, heres, pov`)
/** "This lemon pasta is…", "you have to try my lemon pasta", "how to make lemon pasta". */
const NAME_IN_SENTENCE =
  /\b(?:this|these|my|our|make|making|made|recipe for) (?:is |are )?(?:(?:this|these|my|our|a|an|the|some) )?(.{3,60}?)(?= (?:is|are|was|were|will|has|have|that|which|for|i|you|because|today|tonight|every)\b|[.!?,:…]|$)/gi
const NAME_DECORATION = /^(?:recipe|title) ?: ?|(?: recipe)?[ .!:…-]*$/gi

function hasFood(text) {
  return findFoods(tokenizeText(text)).length > 0
}

function isName(text) {
  if (text.length > MAX_NAME_LENGTH || text.endsWith('?')) return false
  return !tokenizeText(text).some(token => CONVERSATION_WORDS.has(token.normalized))
}

function findNameInSentences(sentences) {
  return sentences
    .flatMap(sentence => Array.from(sentence.matchAll(NAME_IN_SENTENCE), match => match[1]))
    .find(name => isName(name) && hasFood(name))
}

/**
 * Finds the name of the dish in the lines before a recipe.
 * @param {import('./classifyLine').Line[]} lines
 * @returns {string} Empty when there is none.
 */
export function findTitle(lines) {
  const sentences = lines
    .filter(line => !['noise', 'label', 'amount'].includes(line.type))
    .flatMap(line =>
      splitSentences(line.yieldText ? line.text.replace(line.yieldText, '').replace(/ ?\(\)/, '') : line.text),
    )
  const names = sentences.filter(isName)
  const startsWithName = names[0] === sentences[0] && !/[.!]$/.test(names[0])
  const title = (startsWithName ? names[0] : (names.find(hasFood) ?? findNameInSentences(sentences) ?? names[0])) ?? ''
  const name = title.replace(NAME_DECORATION, '')
  return name.charAt(0).toUpperCase() + name.slice(1)
}
