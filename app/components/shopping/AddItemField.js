import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import { useUndoToast } from '../../hooks/core/useUndoToast'
import { sizes } from '../../style/tokens'
import IconButton from '../core/IconButton'
import TextField from '../core/TextField'

/**
 * Keeps the keyboard open after each item, and keeps the text if it cannot be stored. It is multiline because a
 * single-line input drops the line breaks of a pasted list.
 */
export default function AddItemField({ style }) {
  const { shoppingStore } = useStores()
  const showUndoToast = useUndoToast()
  const handleError = useErrorHandler()
  const [text, setText] = useState('')
  // An item goes to its aisle, which may be out of view, and the keyboard would cover a toast.
  const [addedText, setAddedText] = useState(null)

  async function addItems(itemsText) {
    // Cleared before the write, so that the first letters of the next item are not cleared with it.
    setText('')
    try {
      const { texts, inverseChanges } = await shoppingStore.addTypedText(itemsText)
      setAddedText(texts.length > 1 ? `${texts.length} items` : texts[0])
      if (texts.length > 1)
        showUndoToast(`Added ${texts.length} items`, () => shoppingStore.applyChanges(inverseChanges))
    } catch (error) {
      setText(nextText => `${itemsText} ${nextText}`.trim())
      handleError(error)
    }
  }

  function changeText(nextText) {
    if (nextText.includes('\n') && !text.includes('\n')) addItems(nextText)
    else setText(nextText)
  }

  return (
    <TextField
      multiline
      isLabelHidden
      rows={1}
      label='Add an item'
      placeholder={addedText ? `Added ${addedText}` : 'Add an item, or paste a list'}
      returnKeyType='done'
      submitBehavior='submit'
      value={text}
      onChangeText={changeText}
      onSubmitEditing={() => addItems(text)}
      action={
        <IconButton
          icon='plus'
          label='Add'
          color='accent'
          isDisabled={text.trim() === ''}
          onPress={() => addItems(text)}
        />
      }
      style={style}
      inputStyle={styles.input}
    />
  )
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, maxHeight: 2 * sizes.control },
})
