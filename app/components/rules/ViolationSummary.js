import { summarizeViolations } from '../../domain/features/rules/summarizeViolations'
import Notice from '../core/Notice'
import { getViolationAppearance } from './ruleAppearance'

/** `violations` for a row in a list: a line for each allergy, then one line for all diets. */
export default function ViolationSummary({ violations }) {
  return summarizeViolations(violations).map(({ violation, text }) => (
    <Notice key={text} {...getViolationAppearance(violation)}>
      {text}
    </Notice>
  ))
}
