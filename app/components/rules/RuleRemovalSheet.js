import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import ConfirmationSheet from '../core/ConfirmationSheet'
import RuleSummary from './RuleSummary'

/** Closes with true once `rule` is removed. */
export default function RuleRemovalSheet({ rule, onClose }) {
  const { ruleStore } = useStores()
  const answer = useAction(async isConfirmed => {
    if (isConfirmed) await ruleStore.removeRule(rule.id)
    onClose(isConfirmed)
  })

  return (
    <ConfirmationSheet
      isDestructive
      title='Remove this rule?'
      message='Saltbox will stop warning you about it, and the assistant will no longer be told.'
      confirmLabel='Remove rule'
      onClose={answer.run}
    >
      <RuleSummary rule={rule} />
    </ConfirmationSheet>
  )
}
