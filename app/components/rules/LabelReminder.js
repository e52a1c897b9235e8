import { observer } from 'mobx-react-lite'

import { useStores } from '../../context/StoresContext'
import { describeUncheckedRules } from '../../domain/features/rules/ruleText'
import { LABEL_REMINDER } from '../../domain/features/rules/warningText'
import Notice from '../core/Notice'

/** Says what the cook has to check: product labels, and any rule in force that can be matched only as words. */
function LabelReminder() {
  const uncheckedText = describeUncheckedRules(useStores().ruleStore.rulesInForce)
  return (
    <>
      {uncheckedText && (
        <Notice icon='help-circle-outline' color='text'>
          {uncheckedText}
        </Notice>
      )}
      <Notice>{LABEL_REMINDER}</Notice>
    </>
  )
}

export default observer(LabelReminder)
