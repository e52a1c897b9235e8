import { useEffect, useEffectEvent, useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { useFileAction } from './useFileAction'

/** Returns a FileSession that lasts as long as the screen and opens `incomingFile`, and the action that opens a file. */
export function useFileSession(incomingFile) {
  const { backupStore } = useStores()
  const [session] = useState(() => backupStore.createFileSession())
  const openAction = useFileAction(async file => {
    await session.openFile(file)
    // A picked archive is imported at once. An incoming `file` needs a confirmation.
    if (!file && session.contents?.type === 'archive') session.contents.archiveImport.importRecipes()
  })

  const openIncomingFile = useEffectEvent(() => incomingFile && openAction.run(incomingFile))
  useEffect(() => {
    openIncomingFile()
    return () => session.closeFile()
  }, [session])

  return { session, openAction }
}
