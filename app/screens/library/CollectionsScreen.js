import { useState } from 'react'

import Button from '../../components/core/Button'
import EmptyState from '../../components/core/EmptyState'
import Screen from '../../components/core/Screen'
import SegmentedControl from '../../components/core/SegmentedControl'
import TextField from '../../components/core/TextField'
import GroupRow from '../../components/library/GroupRow'
import ReadableList from '../../components/library/ReadableList'
import { filterByName } from '../../domain/features/search/filterByName'
import { useCollections, useTags } from '../../hooks/library/useGroups'

const TAB_OPTIONS = [
  { value: 'collections', label: 'Collections' },
  { value: 'tags', label: 'Tags' },
]

function CollectionList({ navigation, children }) {
  const collections = useCollections()
  const emptyState = (
    <EmptyState
      icon='folder-outline'
      title='No collections yet'
      message='Gather recipes for a holiday, a person or a season, and share them as one file.'
    />
  )
  return (
    <ReadableList
      data={collections}
      keyExtractor={collection => collection.id}
      renderItem={({ item }) => (
        <GroupRow
          icon='folder-outline'
          group={item}
          onPress={() => navigation.navigate('Collection', { collectionId: item.id })}
        />
      )}
      ListEmptyComponent={collections && emptyState}
    >
      {children}
    </ReadableList>
  )
}

function TagList({ navigation, children }) {
  const tags = useTags()
  const [text, setText] = useState('')
  const emptyState = (
    <EmptyState
      icon='tag-outline'
      title='No tags found'
      message='To add one, edit a recipe or select several in the Library.'
    />
  )
  return (
    <ReadableList
      data={filterByName(tags ?? [], text)}
      keyExtractor={tag => tag.name}
      renderItem={({ item }) => (
        <GroupRow icon='tag-outline' group={item} onPress={() => navigation.navigate('Tag', { tag: item.name })} />
      )}
      ListEmptyComponent={tags && emptyState}
    >
      {children}
      <TextField
        isLabelHidden
        icon='magnify'
        label='Find a tag'
        placeholder='Find a tag'
        autoCapitalize='none'
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
    </ReadableList>
  )
}

/** The collections, and the tag browser. */
export default function CollectionsScreen({ navigation }) {
  const [tab, setTab] = useState('collections')
  const GroupList = tab === 'collections' ? CollectionList : TagList
  const footer = tab === 'collections' && (
    <Button icon='plus' label='New collection' onPress={() => navigation.navigate('EditCollection', {})} />
  )
  return (
    <Screen title='Browse' footer={footer}>
      <GroupList navigation={navigation}>
        <SegmentedControl label='Browse by' options={TAB_OPTIONS} value={tab} onChange={setTab} />
      </GroupList>
    </Screen>
  )
}
