import { useNavigation } from '@react-navigation/native'
import { reaction } from 'mobx'
import { useEffect, useEffectEvent } from 'react'

import { showErrorToast } from '../../components/core/toasts'
import { useStores } from '../../context/StoresContext'
import { UserFacingError } from '../../lib/errors'

const UNREADABLE_SHARE_MESSAGE = 'That share had no link or text. Copy the recipe, then paste it into Import.'

/** Opens Import on each share, and on mount for the latest share that arrived earlier. */
export function useShareIntake() {
  const { importStore } = useStores()
  const navigation = useNavigation()

  const openShare = useEffectEvent(({ importId }) => {
    importStore.markShareOpened()
    if (importId) navigation.navigate('Import', { importId, startsAutomatically: true }, { pop: true })
    else showErrorToast(new UserFacingError(UNREADABLE_SHARE_MESSAGE))
  })

  useEffect(
    () =>
      reaction(
        () => importStore.unopenedShare,
        share => share && openShare(share),
        { fireImmediately: true },
      ),
    [importStore],
  )
}
