import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { filterByName } from '../../domain/features/search/filterByName'
import { foldText } from '../../domain/text/foldText'
import { useAction } from '../../hooks/core/useAction'
import Button from '../core/Button'
import ListRow from '../core/ListRow'
import Screen from '../core/Screen'
import TextField from '../core/TextField'
import GroupRow from './GroupRow'
import ReadableList from './ReadableList'

const CHECKBOX_ICONS = { true: 'checkbox-marked', mixed: 'minus-box', false: 'checkbox-blank-outline' }
const NEW_GROUP = { name: '' }

/**
 * Adds `recipeCount` recipes to collections or tags, or removes them, at each press. The field narrows `groups`, and
 * `onCreate(text)` adds the recipes to the group of that name.
 */
export default function GroupPickerScreen({
  title,
  groups,
  recipeCount,
  fieldProps,
  emptyState,
  onAdd,
  onRemove,
  onCreate,
}) {
  const navigation = useNavigation()
  const [text, setText] = useState('')
  const { run: runChange, isRunning } = useAction(saveChange => saveChange())
  const typedName = foldText(text)
  const matchingGroups = filterByName(groups ?? [], text)
  const isNewName = typedName !== '' && !matchingGroups.some(({ name }) => foldText(name) === typedName)

  async function submitText() {
    if (typedName !== '') await onCreate(text)
    setText('')
  }

  async function submitAndClose() {
    await submitText()
    if (navigation.isFocused()) navigation.goBack()
  }

  function renderGroup({ item: group }) {
    if (group === NEW_GROUP) {
      return (
        <ListRow icon='plus' color='accent' title={`Create “${text.trim()}”`} onPress={() => runChange(submitText)} />
      )
    }
    const checkedState = group.selectedCount === recipeCount || (group.selectedCount > 0 && 'mixed')
    async function toggleGroup() {
      await (checkedState === true ? onRemove(group) : onAdd(group))
      // Otherwise Done would create a group from the letters that were typed to find this one.
      setText('')
    }
    return (
      <GroupRow
        group={group}
        role='checkbox'
        aria-checked={checkedState}
        icon={CHECKBOX_ICONS[checkedState]}
        onPress={() => runChange(toggleGroup)}
      />
    )
  }

  return (
    <Screen
      isModal
      title={title}
      actions={<Button variant='text' label='Done' isBusy={isRunning} onPress={() => runChange(submitAndClose)} />}
    >
      <ReadableList
        data={isNewName ? [...matchingGroups, NEW_GROUP] : matchingGroups}
        keyExtractor={group => group.id ?? group.name}
        renderItem={renderGroup}
        ListEmptyComponent={groups && emptyState}
      >
        <TextField
          isLabelHidden
          icon='magnify'
          placeholder={fieldProps.label}
          returnKeyType='done'
          submitBehavior='submit'
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => runChange(submitText)}
          {...fieldProps}
        />
      </ReadableList>
    </Screen>
  )
}
