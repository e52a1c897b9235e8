import { useState } from 'react'

import { useServices } from '../../context/ServicesContext'
import { useAction } from '../../hooks/core/useAction'
import { useForegroundEffect } from '../../hooks/lifecycle/useForegroundEffect'
import Button from '../core/Button'
import { showToast } from '../core/toasts'

/** Reads the clipboard only when pressed. With `offersLink`, it stands out while the clipboard holds a link. */
export default function PasteButton({ offersLink, onPaste }) {
  const { clipboard } = useServices()
  const [isLinkOffered, setIsLinkOffered] = useState(false)
  useForegroundEffect(async () => setIsLinkOffered(offersLink && (await clipboard.hasLink())))

  const paste = useAction(async () => {
    const text = await clipboard.readText()
    if (text.trim()) await onPaste(text)
    else showToast('Nothing to paste. Copy a link or a recipe first.')
  })

  return (
    <Button
      variant={isLinkOffered ? 'primary' : 'secondary'}
      icon='content-paste'
      label={isLinkOffered ? 'Paste the link you copied' : 'Paste what you copied'}
      onPress={paste.run}
    />
  )
}
