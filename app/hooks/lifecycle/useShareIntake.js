import { useNavigation } from '@react-navigation/native'
import { reaction } from 'mobx'
import { useEffect, useEffectEvent } from 'react'

import { useStores } from '../../context/StoresContext'
import { UserFacingError } from '../../lib/errors'
import { useErrorHandler } from '../core/useErrorHandler'

const EMPTY_SHARE_MESSAGE = 'That share had no link or text. Copy the recipe, then paste it into Import.'

/** Opens the screen for each share, and on mount for the latest share that arrived earlier. */
export function useShareIntake() {
  const { importStore, shareStore } = useStores()
  const navigation = useNavigation()
  const handleError = useErrorHandler()

  const openImport = useEffectEvent(({ importId }) => {
    importStore.markShareOpened()
    if (importId) navigation.navigate('Import', { importId, startsAutomatically: true }, { pop: true })
    else handleError(new UserFacingError(EMPTY_SHARE_MESSAGE))
  })

  const openItem = useEffectEvent(({ file, error }) => {
    shareStore.markItemOpened()
    if (file) navigation.navigate('OpenFile', { file })
    else handleError(error)
  })

  useEffect(
    () =>
      reaction(
        () => [importStore.unopenedShare, shareStore.unopenedItem],
        ([share, item]) => {
          if (share) openImport(share)
          if (item) openItem(item)
        },
        { fireImmediately: true },
      ),
    [importStore, shareStore],
  )
}
