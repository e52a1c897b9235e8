import { useNavigation, usePreventRemove } from '@react-navigation/native'

import ConfirmationSheet from '../../components/core/ConfirmationSheet'
import { useSheet } from '../../context/SheetContext'

/** While `isEnabled`, asks before the screen closes. `sheetProps` are those of ConfirmationSheet. */
export function useLeaveConfirmation(isEnabled, sheetProps) {
  const navigation = useNavigation()
  const openSheet = useSheet()

  usePreventRemove(isEnabled, async ({ data }) => {
    const labels = { confirmLabel: 'Stop', cancelLabel: 'Keep going' }
    if (await openSheet(ConfirmationSheet, { ...labels, ...sheetProps })) navigation.dispatch(data.action)
  })
}
