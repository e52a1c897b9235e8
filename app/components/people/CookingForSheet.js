import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { selectRulesInForce } from '../../domain/features/rules/selectRulesInForce'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import Button from '../core/Button'
import Icon from '../core/Icon'
import ListRow from '../core/ListRow'
import Notice from '../core/Notice'
import Sheet from '../core/Sheet'
import SwitchRow from '../core/SwitchRow'
import RuleNames from '../rules/RuleNames'

function CookingForSheet({ onClose }) {
  const { clockStore, ruleStore } = useStores()
  const handleError = useErrorHandler()
  const listGuestRules = guest =>
    selectRulesInForce(ruleStore.listPersonRules(guest.id), clockStore.today).map(rule => ({ ...rule, member: null }))

  return (
    <Sheet title='Cooking for' onClose={onClose}>
      <ListRow title='Household' description='Always included' trailing={<Icon name='lock-outline' />}>
        <RuleNames rules={ruleStore.getMealRules(clockStore.today)} />
      </ListRow>
      {ruleStore.guests.map(guest => (
        <SwitchRow
          key={guest.id}
          title={guest.name}
          isOn={guest.isSelected}
          onChange={isOn => ruleStore.selectGuest(guest.id, isOn).catch(handleError)}
        >
          <RuleNames rules={listGuestRules(guest)} />
        </SwitchRow>
      ))}
      <Notice>A guest stays on until you switch them off. Planned meals have their own guests.</Notice>
      <Button label='Done' onPress={() => onClose()} />
    </Sheet>
  )
}

export default observer(CookingForSheet)
