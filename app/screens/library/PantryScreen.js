import { useFocusEffect } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useCallback, useRef, useState } from 'react'

import Button from '../../components/core/Button'
import EmptyState from '../../components/core/EmptyState'
import ErrorCard from '../../components/core/ErrorCard'
import IconButton from '../../components/core/IconButton'
import Screen from '../../components/core/Screen'
import TextField from '../../components/core/TextField'
import PantryChips from '../../components/library/PantryChips'
import PantryMatch from '../../components/library/PantryMatch'
import ReadableList from '../../components/library/ReadableList'
import { useStores } from '../../context/StoresContext'

const MAX_TEXT_LENGTH = 500

const INTRODUCTION = {
  title: 'What’s in the fridge?',
  message:
    'Name a few things, and see which of your recipes need the least else. Water, salt, pepper, oil and the staples of your shopping list don’t count.',
}
const NO_MATCH = { title: 'No recipe uses these', message: 'Add something else that you have.' }

const getRecipeKey = recipe => recipe.id
const renderMatch = ({ item }) => <PantryMatch recipe={item} />

/** "What can I make?" */
function PantryScreen() {
  const { pantryStore } = useStores()
  const { foodNames, recipes, error } = pantryStore
  const [text, setText] = useState('')
  const listRef = useRef(null)
  useFocusEffect(useCallback(() => pantryStore.watchRecipes(), [pantryStore]))

  function addFoods() {
    pantryStore.addFoods(text)
    setText('')
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }

  const hasFoods = foodNames.length > 0
  const emptyStateProps = hasFoods ? recipes && NO_MATCH : INTRODUCTION

  return (
    <Screen
      title='What can I make?'
      actions={hasFoods && <Button variant='text' label='Clear' onPress={() => pantryStore.clearFoods()} />}
    >
      <ReadableList
        ref={listRef}
        data={recipes}
        keyExtractor={getRecipeKey}
        renderItem={renderMatch}
        ListHeaderComponent={<PantryChips />}
        ListEmptyComponent={emptyStateProps && <EmptyState icon='fridge-outline' {...emptyStateProps} />}
        onEndReached={() => pantryStore.loadNextPage()}
      >
        <TextField
          autoFocus={!hasFoods}
          label='What do you have?'
          placeholder='chicken, rice, spinach'
          autoCapitalize='none'
          returnKeyType='done'
          maxLength={MAX_TEXT_LENGTH}
          value={text}
          onChangeText={setText}
          onSubmitEditing={addFoods}
          action={
            <IconButton icon='plus' label='Add' color='accent' isDisabled={text.trim() === ''} onPress={addFoods} />
          }
        />
        {error && <ErrorCard error={error} onRetry={() => pantryStore.reloadRecipes()} />}
      </ReadableList>
    </Screen>
  )
}

export default observer(PantryScreen)
