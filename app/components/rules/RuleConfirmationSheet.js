import { useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { sortRules } from '../../domain/features/rules/ruleOrder'
import { describeRuleEffects } from '../../domain/features/rules/ruleText'
import { useAction } from '../../hooks/core/useAction'
import ConfirmationSheet from '../core/ConfirmationSheet'
import RoleField from '../people/RoleField'
import RuleSummary from './RuleSummary'

function getLabels(rules) {
  const isChange = rules.some(rule => rule.id)
  if (rules.length > 1) {
    const verb = isChange ? 'Save' : 'Add'
    return { title: `${verb} these ${rules.length} rules?`, confirmLabel: `${verb} rules` }
  }
  const verb = isChange ? 'Change' : 'Add'
  return { title: `${verb} this rule?`, confirmLabel: `${verb} rule` }
}

/**
 * The only way to create or change rules: one `rule`, or several `rules` of one person. Closes with true once saved.
 * With `shouldSelectGuest`, a guest is also selected in "Cooking for", so that the rules are in force at once.
 */
export default function RuleConfirmationSheet({ rule, rules = [rule], shouldSelectGuest = true, onClose }) {
  const { ruleStore } = useStores()
  const [storedPerson] = useState(() => ruleStore.findRulePerson(rules[0]))
  const [role, setRole] = useState(storedPerson?.role ?? 'member')
  const { member } = rules[0]

  const answer = useAction(async isConfirmed => {
    if (isConfirmed) {
      await ruleStore.saveConfirmedRules(rules.map(confirmedRule => ({ ...confirmedRule, role })))
      if (shouldSelectGuest && role === 'guest')
        await ruleStore.selectGuest(ruleStore.findRulePerson(rules[0]).id, true)
    }
    onClose(isConfirmed)
  })

  return (
    <ConfirmationSheet
      {...getLabels(rules)}
      message={`${describeRuleEffects(rules)} Always check product labels yourself.`}
      onClose={answer.run}
    >
      {Boolean(member) && !storedPerson && <RoleField label={`Who is ${member}?`} value={role} onChange={setRole} />}
      {sortRules(rules).map((sortedRule, index) => (
        <RuleSummary key={index} rule={sortedRule} personRole={role} />
      ))}
    </ConfirmationSheet>
  )
}
