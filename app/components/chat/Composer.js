import { observer } from 'mobx-react-lite'
import { StyleSheet } from 'react-native'

import { findMessageError } from '../../domain/features/assistant/findMessageError'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import { sizes } from '../../style/tokens'
import IconButton from '../core/IconButton'
import TextField from '../core/TextField'

function Composer({ chat, isDisabled, onSend }) {
  const handleError = useErrorHandler()
  const text = chat.inputText.trim()
  const error = findMessageError(text)

  return (
    <TextField
      multiline
      isLabelHidden
      label='Message'
      placeholder={chat.recipeId ? 'Ask about this recipe' : 'A dish, ingredient or craving'}
      value={chat.inputText}
      error={error}
      inputStyle={styles.input}
      onChangeText={inputText => chat.updateState({ inputText }).catch(handleError)}
      action={
        <IconButton
          icon='send'
          label='Send'
          color='accent'
          isDisabled={isDisabled || text === '' || error !== null}
          onPress={() => onSend(text)}
        />
      }
    />
  )
}

export default observer(Composer)

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, maxHeight: 2 * sizes.control },
})
