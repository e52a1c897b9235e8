import { useMemo } from 'react'

import { checkProse, isCertainViolation } from '../../domain/features/assistant/checkProposals'
import MentionNote from '../rules/MentionNote'
import RuleWarnings from '../rules/RuleWarnings'

/**
 * Warns where the assistant's `text` or `advice` recommends a ruled-out food, and notes any other mention in `text`.
 * Advice exists to name such foods, so its mentions get no note.
 * @param {{ labelChecks: string[], safetyNotes: string[] }} props.advice
 */
export default function ProseWarnings({ text, titles = [], advice: { labelChecks, safetyNotes }, rules }) {
  const adviceText = [...labelChecks, ...safetyNotes].join('\n')
  const titleText = titles.join('\n')
  const [textViolations, adviceViolations] = useMemo(
    () => [text, adviceText].map(prose => checkProse(prose, titleText.split('\n'), rules)),
    [text, adviceText, titleText, rules],
  )
  return (
    <>
      <RuleWarnings violations={[...textViolations, ...adviceViolations].filter(isCertainViolation)} />
      <MentionNote violations={textViolations} />
    </>
  )
}
