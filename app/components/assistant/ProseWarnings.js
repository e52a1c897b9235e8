import { observer } from 'mobx-react-lite'
import { useMemo } from 'react'

import { useStores } from '../../context/StoresContext'
import { isCertainViolation } from '../../domain/features/assistant/checkProposals'
import { findTextViolations } from '../../domain/features/rules/findTextViolations'
import MentionNote from '../rules/MentionNote'
import RuleWarnings from '../rules/RuleWarnings'

/**
 * Warns where the assistant's `text` or `advice` recommends a ruled-out food, and notes any other mention in `text`.
 * Advice exists to name such foods, so its mentions get no note.
 * @param {{ text: string, advice: { labelChecks: string[], safetyNotes: string[] } }} props
 */
function ProseWarnings({ text, advice: { labelChecks, safetyNotes } }) {
  const { rulesInForce } = useStores().ruleStore
  const adviceText = [...labelChecks, ...safetyNotes].join('\n')
  const textViolations = useMemo(() => findTextViolations(text, rulesInForce), [text, rulesInForce])
  const adviceViolations = useMemo(() => findTextViolations(adviceText, rulesInForce), [adviceText, rulesInForce])
  return (
    <>
      <RuleWarnings violations={[...textViolations, ...adviceViolations].filter(isCertainViolation)} />
      <MentionNote violations={textViolations} />
    </>
  )
}

export default observer(ProseWarnings)
