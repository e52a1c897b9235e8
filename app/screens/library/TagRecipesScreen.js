import { useState } from 'react'

import EmptyState from '../../components/core/EmptyState'
import GroupPickerScreen from '../../components/library/GroupPickerScreen'
import { useStores } from '../../context/StoresContext'
import { MAX_TAG_INPUT_LENGTH } from '../../domain/features/library/tagEdits'
import { formatCount } from '../../domain/text/formatCount'
import { useTags } from '../../hooks/library/useGroups'

/** Keeps the order of `shownTags`, so that no row moves under the cook's finger. New tags of the selection go first. */
function mergeTags(shownTags, tags) {
  const tagsByName = new Map(tags.map(tag => [tag.name, tag]))
  const shownNames = new Set(shownTags.map(tag => tag.name))
  const newTags = tags.filter(tag => !shownNames.has(tag.name))
  return [
    ...newTags.sort((first, second) => second.selectedCount - first.selectedCount),
    ...shownTags.map(({ name }) => tagsByName.get(name) ?? { name, recipeCount: 0, selectedCount: 0 }),
  ]
}

export default function TagRecipesScreen({ route }) {
  const { recipeIds } = route.params
  const { recipeStore } = useStores()
  const tags = useTags(recipeIds)
  const [{ loadedTags, shownTags }, setTags] = useState({ loadedTags: null, shownTags: null })
  if (tags !== loadedTags) setTags({ loadedTags: tags, shownTags: mergeTags(shownTags ?? [], tags) })

  return (
    <GroupPickerScreen
      title={`Tag ${formatCount(recipeIds.length, 'recipe')}`}
      groups={shownTags}
      recipeCount={recipeIds.length}
      fieldProps={{ label: 'Find or create a tag', maxLength: MAX_TAG_INPUT_LENGTH, autoCapitalize: 'none' }}
      emptyState={<EmptyState icon='tag-outline' title='No tags yet' message='Type a word to create your first one.' />}
      onAdd={({ name }) => recipeStore.addTags(recipeIds, name)}
      onRemove={({ name }) => recipeStore.removeTag(recipeIds, name)}
      onCreate={text => recipeStore.addTags(recipeIds, text)}
    />
  )
}
