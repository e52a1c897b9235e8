import { parseRecipe } from '../../recipe/parseRecipe'
import { findRuleViolations } from '../rules/findRuleViolations'
import { formatViolation } from '../rules/ruleText'
import { findAvoidedConventions } from './avoidLists'
import {
  addChangeDetails,
  checkChange,
  checkIdea,
  checkProse,
  findNameViolations,
  isCertainViolation,
  listKnownTitles,
} from './checkProposals'
import { findSafetyClaims } from './findSafetyClaims'
import { MAX_VIOLATION_COUNT, MAX_VIOLATION_LENGTH } from './limits'
import { listRecipeLines } from './listRecipeLines'

/**
 * @typedef {object} ReplyViolations
 * @property {string[]} conventions The entries of the request's avoid-list that the reply cooks with.
 * @property {import('../rules/matchRules').Violation[]} rules Only those of severity `contains`.
 * @property {string[]} safetyClaims
 */

const NO_VIOLATIONS = { conventions: [], rules: [], safetyClaims: [] }

export function findProseViolations(texts, titles, rules) {
  return {
    rules: texts.flatMap(text => checkProse(text, titles, rules)).filter(isCertainViolation),
    safetyClaims: texts.flatMap(findSafetyClaims),
  }
}

/** These tasks take only the parts and the drink details from the reply's recipe. */
function selectWrittenRecipe(recipe, task) {
  const isPartial = recipe && (task === 'regenerate_part' || task === 'fix_finding')
  return isPartial ? { ...recipe, title: '', techniqueSummary: null, substitutionLadder: null } : recipe
}

function findRecipeViolations(recipe, { title, variantLabel }, rules) {
  const names = [
    recipe.title,
    variantLabel,
    recipe.drinkSpec?.glass,
    ...recipe.parts.map(part => part.name),
    ...listRecipeLines(recipe).filter(line => line.startsWith('#')),
    ...(recipe.substitutionLadder ?? []).map(entry => entry.ingredient),
  ].filter(Boolean)
  const ingredients = recipe.parts.flatMap(part => part.ingredients).filter(line => !names.includes(line))
  // The analysis needs the title even where the model did not write it.
  return [
    ...findRuleViolations(parseRecipe({ ...recipe, title }), rules),
    ...findNameViolations(names, ingredients, rules),
  ]
}

const listRecipeTexts = recipe => (recipe ? [recipe.title, ...listRecipeLines(recipe)] : [])
const listIdeaTexts = ({ title, description = '' }) => [title, description]

function listCookedTexts({ recipe, changes, ideas }) {
  return [...listRecipeTexts(recipe), ...changes.map(change => change.text), ...ideas.flatMap(listIdeaTexts)]
}

function findConventions({ recipe, changes, ideas }, { task, avoidList, context }) {
  // What the parent recipe already has is not on the avoid-list, so its lines only add context.
  const parentLines = context.recipe ? listRecipeLines(context.recipe) : []
  const textGroups = [
    recipe && [...listRecipeTexts(recipe), ...(task === 'regenerate_part' ? parentLines : [])],
    changes.length > 0 && [...changes.map(change => change.text), ...parentLines],
    ...ideas.map(listIdeaTexts),
  ].filter(Boolean)
  return [...new Set(textGroups.flatMap(texts => findAvoidedConventions(texts, avoidList)))]
}

/**
 * Checks every field of `reply` that the cook will see. What is cooked must keep the rules and the avoid-list. What is
 * said must not recommend a ruled-out food or claim safety. An import stays true to its source, unchecked.
 * @returns {ReplyViolations}
 */
export function findReplyViolations(reply, request) {
  const { task, rules } = request
  if (task === 'import') return NO_VIOLATIONS

  const recipe = selectWrittenRecipe(reply.recipe, task)
  const changes = [...reply.suggestedChanges, ...reply.agreedChanges].map(text =>
    addChangeDetails({ text }, reply.changeDetails),
  )
  const ideas = [...reply.ideas, ...reply.planSuggestions]
  const cookedViolations = [
    ...(recipe
      ? findRecipeViolations(recipe, { title: reply.recipe.title, variantLabel: reply.variantLabel }, rules)
      : []),
    ...changes.flatMap(change => checkChange(change, rules).violations),
    ...ideas.flatMap(idea => checkIdea(idea, rules).violations),
  ]
  const proseTexts = [
    task !== 'fill_week' && (reply.changeSummary ?? reply.text),
    ...reply.labelChecks,
    ...reply.safetyNotes,
  ]
  const titles = [reply, request.context].flatMap(listKnownTitles)
  const proseViolations = findProseViolations(proseTexts.filter(Boolean), titles, rules)
  return {
    conventions: findConventions({ recipe, changes, ideas }, request),
    rules: [...cookedViolations.filter(isCertainViolation), ...proseViolations.rules],
    safetyClaims: [
      ...proseViolations.safetyClaims,
      ...listCookedTexts({ recipe, changes, ideas }).flatMap(findSafetyClaims),
    ],
  }
}

/**
 * Words the violations for the retry request, rules first. The result is empty exactly when the reply is acceptable.
 * @param {ReplyViolations} violations
 * @returns {string[]}
 */
export function describeViolations({ conventions, rules, safetyClaims }) {
  const descriptions = new Set([
    ...rules.map(formatViolation),
    ...safetyClaims.map(claim => `Claims safety or dismisses labels: “${claim}”`),
    ...conventions.map(name => `Uses ${name}, which belongs to another register.`),
  ])
  return [...descriptions].slice(0, MAX_VIOLATION_COUNT).map(description => description.slice(0, MAX_VIOLATION_LENGTH))
}
