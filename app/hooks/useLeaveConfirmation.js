import { useNavigation, usePreventRemove } from '@react-navigation/native'

import ConfirmationSheet from '../components/core/ConfirmationSheet'
import { useSheet } from '../context/SheetContext'

/** While `isWorking`, asks before the screen closes and so stops its work. */
export function useLeaveConfirmation(isWorking, { title, message }) {
  const navigation = useNavigation()
  const openSheet = useSheet()
  usePreventRemove(isWorking, async ({ data }) => {
    const labels = { confirmLabel: 'Stop', cancelLabel: 'Keep going' }
    if (await openSheet(ConfirmationSheet, { title, message, ...labels })) navigation.dispatch(data.action)
  })
}
