import { EFFORT_LABELS, REGISTERS } from '../../recipe/styles'
import { CONVENTIONS } from './conventions'
import { listRecipeLines } from './listRecipeLines'
import { selectRequestedConventions, selectUsedConventions } from './matchConventions'

/**
 * Lists the conventions of other registers, except those that the user asked for or that `recipe` already has.
 * @param {string | null} register With no register, nothing is avoided.
 * @returns {string[]}
 */
export function buildAvoidList(register, { effort, input = '', messages = [], changes = [], recipe = null } = {}) {
  if (!REGISTERS.includes(register)) return []
  const names = CONVENTIONS.filter(({ registers }) => !registers.includes(register)).map(({ name }) => name)
  const requestTexts = [
    input,
    ...messages.filter(message => message.role === 'user').map(message => message.text),
    ...changes,
    recipe?.title ?? '',
    EFFORT_LABELS[effort] ?? '',
  ]
  const allowedNames = [
    ...selectRequestedConventions(names, requestTexts),
    ...selectUsedConventions(names, recipe ? listRecipeLines(recipe) : []),
  ]
  return names.filter(name => !allowedNames.includes(name))
}

/** Returns the entries of `avoidList` that `texts`, the lines of one recipe or proposal, use. */
export function findAvoidedConventions(texts, avoidList) {
  return selectUsedConventions(avoidList, texts)
}
