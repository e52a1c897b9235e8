import ConfirmationSheet from '../../components/core/ConfirmationSheet'
import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'

/** Returns a function that asks the signed-in cook whether to upload photos. Dismissing the sheet stores no answer. */
export function usePhotoConsent() {
  const { accountStore, photoStore } = useStores()
  const openSheet = useSheet()

  return async function requestConsent() {
    const isAllowed = await openSheet(ConfirmationSheet, {
      title: 'Keep copies of your photos?',
      message:
        `Saltbox can upload your recipe photos to your account, ${accountStore.account.email}, and fetch one back ` +
        "if it goes missing from this phone. They stay private, and don't include where they were taken.",
      confirmLabel: 'Keep copies',
      cancelLabel: 'No thanks',
    })
    if (isAllowed !== undefined) await photoStore.uploadStore.setConsent(isAllowed)
  }
}
