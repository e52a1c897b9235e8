import debounce from 'lodash.debounce'
import { useEffect, useMemo, useState } from 'react'

import IconButton from '../core/IconButton'
import TextField from '../core/TextField'

const DEBOUNCE_MS = 100
const MAX_QUERY_LENGTH = 200

/** Holds the typed text itself and reports it once typing pauses. Change its `key` to clear it. */
export default function SearchField({ onSearch, style }) {
  const [text, setText] = useState('')
  const searchDebounced = useMemo(() => debounce(onSearch, DEBOUNCE_MS), [onSearch])
  useEffect(() => searchDebounced.cancel, [searchDebounced])

  function changeText(nextText) {
    setText(nextText)
    searchDebounced(nextText.trimStart())
  }

  return (
    <TextField
      isLabelHidden
      label='Search recipes'
      placeholder='Dish, ingredient or tag'
      icon='magnify'
      returnKeyType='search'
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      style={style}
      value={text}
      onChangeText={changeText}
      action={text !== '' && <IconButton icon='close' label='Clear search' onPress={() => changeText('')} />}
    />
  )
}
