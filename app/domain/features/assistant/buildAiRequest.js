import { EMPTY_STYLE } from '../../recipe/styles'
import { describeDiet } from '../rules/describeDiet'
import { isRuledOut } from '../rules/isRuledOut'
import { buildAvoidList } from './avoidLists'
import { trimContext } from './trimContext'

function toRequestRule({ personId, ...rule }) {
  const description = describeDiet(rule)
  return description ? { ...rule, description } : rule
}

function excludeRuledOutLikes({ preferences = [], ...context }, rules) {
  const isRuledOutLike = ({ kind, subject }) => kind === 'like' && isRuledOut(subject, rules)
  return { ...context, preferences: preferences.filter(preference => !isRuledOutLike(preference)) }
}

/**
 * Builds the request for every AI task. `rules` and `input` are never trimmed; see `trimContext` for what is.
 * An import is a transcription, so it carries no style, no avoid-list and no context but the units.
 * @param {object} options
 * @param {'chat' | 'rebuild' | 'elevate' | 'regenerate_part' | 'fix_finding' | 'fill_week' | 'import'} options.task
 * @param {object[]} options.rules Every rule in force. Required, so that no caller can omit the rules by accident.
 * @param {string[]} [options.violations] On a retry, the result of `describeViolations` for the rejected reply.
 */
export function buildAiRequest({ task, input = '', style, rules, violations = [], context = {} }) {
  if (!Array.isArray(rules)) throw new TypeError(`rules must be an array, got ${typeof rules}`)

  const isImport = task === 'import'
  const requestStyle = isImport ? EMPTY_STYLE : { ...EMPTY_STYLE, ...style }
  return {
    task,
    input,
    style: requestStyle,
    avoidList: buildAvoidList(requestStyle.register, { ...context, effort: requestStyle.effort, input }),
    rules: rules.map(toRequestRule),
    violations,
    context: trimContext(isImport ? { units: context.units } : excludeRuledOutLikes(context, rules)),
  }
}
