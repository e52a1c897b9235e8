import { useSheet } from '../../context/SheetContext'
import { formatRule } from '../../domain/features/rules/ruleText'
import { useAction } from '../../hooks/core/useAction'
import Button from '../core/Button'
import ButtonRow from '../core/ButtonRow'
import Card from '../core/Card'
import Notice from '../core/Notice'
import Text from '../core/Text'
import RuleConfirmationSheet from '../rules/RuleConfirmationSheet'

/** Offers the rule confirmation for a remark that sounds like an allergy or a diet. */
export default function RuleOfferCard({ rule, onAnswer }) {
  const openSheet = useSheet()
  const decline = useAction(onAnswer)
  const accept = useAction(async () => {
    if (await openSheet(RuleConfirmationSheet, { rule })) await onAnswer()
  })

  return (
    <Card isOutlined role='group' aria-label={`Possible rule: ${formatRule(rule)}`}>
      <Text isBold>{formatRule(rule)}?</Text>
      <Notice icon='shield-alert-outline'>Saltbox won’t remember or check for this until you make it a rule.</Notice>
      <ButtonRow>
        <Button label='Make a rule' onPress={accept.run} />
        <Button variant='secondary' label='No thanks' onPress={decline.run} />
      </ButtonRow>
    </Card>
  )
}
