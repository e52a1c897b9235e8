import { useStores } from '../../context/StoresContext'
import { describeRuleEffect } from '../../domain/features/rules/ruleText'
import { useAction } from '../../hooks/core/useAction'
import ConfirmationSheet from '../core/ConfirmationSheet'
import RuleSummary from './RuleSummary'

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
      message={`${describeRuleEffect(rule)} Always check product labels yourself.`}
      confirmLabel={rule.id ? 'Change rule' : 'Add rule'}
      onClose={answer.run}
    >
      <RuleSummary rule={rule} />
    </ConfirmationSheet>
  )
}
