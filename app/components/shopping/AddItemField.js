import { useState } from 'react'

import { useStores } from '../../context/StoresContext'
import { MAX_TYPED_TEXT_LENGTH } from '../../domain/features/shopping/shoppingLines'
import { useAction } from '../../hooks/core/useAction'
import IconButton from '../core/IconButton'
import TextField from '../core/TextField'

/** Keeps the keyboard open after each item, and keeps the text if it cannot be stored. */
export default function AddItemField({ style }) {
  const { shoppingStore } = useStores()
  const [text, setText] = useState('')
  // An item goes to its aisle, which may be out of view, and the keyboard would cover a toast.
  const [addedText, setAddedText] = useState(null)
  const isBlank = text.trim() === ''

  const addItem = useAction(async () => {
    if (isBlank) return
    // Cleared before the write, so that the first letters of the next item are not cleared with it.
    setText('')
    try {
      await shoppingStore.addTypedText(text)
    } catch (error) {
      setText(nextText => `${text} ${nextText}`.trim())
      throw error
    }
    setAddedText(text.trim())
  })

  return (
    <TextField
      isLabelHidden
      label='Add an item'
      placeholder={addedText ? `Added ${addedText}. Anything else?` : 'Add an item, such as 2 lemons'}
      returnKeyType='done'
      submitBehavior='submit'
      maxLength={MAX_TYPED_TEXT_LENGTH}
      value={text}
      onChangeText={setText}
      onSubmitEditing={addItem.run}
      action={<IconButton icon='plus' label='Add' color='accent' isDisabled={isBlank} onPress={addItem.run} />}
      style={style}
    />
  )
}
