import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useSheet } from '../../context/SheetContext'
import { useDishPicker } from '../../hooks/cooking/useDishPicker'
import { useAction } from '../../hooks/core/useAction'
import ConfirmationSheet from '../core/ConfirmationSheet'
import IconButton from '../core/IconButton'
import OverviewSheet from './OverviewSheet'

const STOP_CONFIRMATION = {
  message: "Its timers are cancelled, and it isn't marked as cooked.",
  confirmLabel: 'Stop',
  cancelLabel: 'Keep cooking',
  isDestructive: true,
}

/** The header buttons of Cook mode, for the recipe or meal `currentId`. `overview` holds the props of OverviewSheet. */
function CookActions({ currentId, noun, overview, onGoToStep, onStop }) {
  const navigation = useNavigation()
  const openSheet = useSheet()
  const { options, pickDish } = useDishPicker(currentId)

  const showOverview = useAction(async () => {
    const result = await openSheet(OverviewSheet, overview)
    if (result?.stepIndex !== undefined) onGoToStep(result.stepIndex)
    if (!result?.shouldStop) return
    if (await openSheet(ConfirmationSheet, { title: `Stop cooking this ${noun}?`, ...STOP_CONFIRMATION })) {
      await onStop()
      navigation.goBack()
    }
  })

  return (
    <>
      {options.some(option => option.value !== currentId) && (
        <IconButton icon='swap-horizontal' label='Switch dish' onPress={pickDish} />
      )}
      <IconButton icon='format-list-bulleted' label='All ingredients and steps' onPress={showOverview.run} />
    </>
  )
}

export default observer(CookActions)
