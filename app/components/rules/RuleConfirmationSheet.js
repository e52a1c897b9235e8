import { useStores } from '../../context/StoresContext'
import { describeSubject } from '../../domain/rules/ruleSubjects'
import { useAction } from '../../hooks/useAction'
import ConfirmationSheet from '../core/ConfirmationSheet'
import RuleSummary from './RuleSummary'

function describeEffect(rule) {
  const { isKnown, examples } = describeSubject(rule)
  if (!isKnown) {
    return (
      `Saltbox doesn't know “${rule.subject}”. The assistant is told this rule in full, ` +
      'but your phone can look only for that exact wording in recipes.'
    )
  }
  const hiddenSources = examples.length > 0 ? `, including foods like ${examples.join(', ')}` : ''
  return `Saltbox will flag it in every recipe${hiddenSources}. The assistant is told this rule in every request.`
}

/** The only way to create or change a rule. Closes with true once `rule` is saved. */
export default function RuleConfirmationSheet({ rule, onClose }) {
  const { ruleStore } = useStores()
  const answer = useAction(async isConfirmed => {
    if (isConfirmed) await ruleStore.saveConfirmedRule(rule)
    onClose(isConfirmed)
  })

  return (
    <ConfirmationSheet
      title={rule.id ? 'Change this rule?' : 'Add this rule?'}
      message={`${describeEffect(rule)} Always check product labels yourself.`}
      confirmLabel={rule.id ? 'Change rule' : 'Add rule'}
      onClose={answer.run}
    >
      <RuleSummary rule={rule} />
    </ConfirmationSheet>
  )
}
