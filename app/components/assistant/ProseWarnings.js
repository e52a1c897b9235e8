import { observer } from 'mobx-react-lite'
import { useMemo } from 'react'

import { useStores } from '../../context/StoresContext'
import { checkProse, isCertainViolation } from '../../domain/features/assistant/checkProposals'
import MentionNote from '../rules/MentionNote'
import RuleWarnings from '../rules/RuleWarnings'

/**
 * Warns where the assistant's `text` or `advice` recommends a ruled-out food, and notes any other mention in `text`.
 * Advice exists to name such foods, so its mentions get no note.
 * @param {{ text: string, titles?: string[], advice: { labelChecks: string[], safetyNotes: string[] } }} props
 */
function ProseWarnings({ text, titles = [], advice: { labelChecks, safetyNotes } }) {
  const { rulesInForce } = useStores().ruleStore
  const adviceText = [...labelChecks, ...safetyNotes].join('\n')
  const titleText = titles.join('\n')
  const [textViolations, adviceViolations] = useMemo(
    () => [text, adviceText].map(prose => checkProse(prose, titleText.split('\n'), rulesInForce)),
    [text, adviceText, titleText, rulesInForce],
  )
  return (
    <>
      <RuleWarnings violations={[...textViolations, ...adviceViolations].filter(isCertainViolation)} />
      <MentionNote violations={textViolations} />
    </>
  )
}

export default observer(ProseWarnings)
