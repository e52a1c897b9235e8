import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'

import { useAction } from './useAction'
import { useLeaveConfirmation } from './useLeaveConfirmation'

const LEAVE_SHEET_PROPS = {
  title: 'Discard your changes?',
  message: 'They have not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
}

/** Returns the Save handler of a form screen. Leaving it any other way asks first while `hasChanges`. */
export function useSaveAndClose(hasChanges, saveChanges) {
  const navigation = useNavigation()
  const [isSaved, setIsSaved] = useState(false)
  useLeaveConfirmation(hasChanges && !isSaved, LEAVE_SHEET_PROPS)

  useEffect(() => {
    if (isSaved) navigation.goBack()
  }, [isSaved, navigation])

  return useAction(async () => {
    await saveChanges()
    setIsSaved(true)
  }).run
}
