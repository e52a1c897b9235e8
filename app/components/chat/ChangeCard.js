import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { checkChange } from '../../domain/features/assistant/checkProposals'
import { useAction } from '../../hooks/core/useAction'
import Button from '../core/Button'
import ButtonRow from '../core/ButtonRow'
import Card from '../core/Card'
import Notice from '../core/Notice'
import Text from '../core/Text'
import ViolationSummary from '../rules/ViolationSummary'

const STATUS_NOTICES = {
  suggested: { icon: 'lightbulb-outline', label: 'Suggested change' },
  skipped: { icon: 'close', label: 'Skipped' },
  pending: { icon: 'check', label: 'Agreed' },
  removed: { icon: 'close', label: 'Removed' },
  applied: { icon: 'check-all', label: 'In a saved variant' },
}

function ChangeCard({ chat, change }) {
  const { ruleStore } = useStores()
  const { violations, isUsable } = checkChange(change, ruleStore.rulesInForce)
  const { icon, label } = STATUS_NOTICES[change.status]
  const isAgreed = change.status === 'pending' || change.status === 'applied'
  const agree = useAction(() => chat.agreeChange(change.id))
  const skip = useAction(() => chat.setChangeStatus(change.id, 'skipped'))

  return (
    <Card isOutlined role='group' aria-label={`${label}: ${change.text}`}>
      <Notice icon={icon}>{label}</Notice>
      <Text>{change.text}</Text>
      <ViolationSummary violations={violations} />
      {change.status === 'suggested' ? (
        <ButtonRow>
          <Button label='Agree' isDisabled={!isUsable} onPress={agree.run} />
          <Button variant='secondary' label='Skip' onPress={skip.run} />
        </ButtonRow>
      ) : (
        !isAgreed && isUsable && <Button variant='secondary' label='Agree after all' onPress={agree.run} />
      )}
    </Card>
  )
}

export default observer(ChangeCard)
