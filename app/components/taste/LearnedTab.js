import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { describeConfidence, formatTaste } from '../../domain/features/taste/tasteText'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import Button from '../core/Button'
import EmptyState from '../core/EmptyState'
import IconButton from '../core/IconButton'
import ListRow from '../core/ListRow'
import Text from '../core/Text'
import TasteSheet from './TasteSheet'

const KIND_ICONS = { like: 'thumb-up-outline', dislike: 'thumb-down-outline' }

function LearnedTab() {
  const { tasteStore } = useStores()
  const navigation = useNavigation()
  const openSheet = useSheet()
  const handleError = useErrorHandler()

  if (tasteStore.tastes.length === 0) {
    return (
      <EmptyState
        icon='heart-outline'
        title='Nothing learned yet'
        message='Tell the assistant what you love or can’t stand, and your phone remembers it here.'
      >
        <Button
          icon='chat-outline'
          label='Ask the assistant'
          onPress={() => navigation.popTo('Tabs', { screen: 'Ask' })}
        />
      </EmptyState>
    )
  }
  return (
    <>
      <Text color='textMuted'>
        Learned on this phone. These steer the assistant but aren’t enforced, so put allergies under Rules.
      </Text>
      {tasteStore.tastes.map(taste => (
        <ListRow
          key={taste.id}
          icon={KIND_ICONS[taste.kind]}
          title={formatTaste(taste)}
          description={describeConfidence(taste)}
          onPress={() => openSheet(TasteSheet, { taste })}
          action={
            <IconButton
              icon='trash-can-outline'
              label={`Forget: ${formatTaste(taste)}`}
              onPress={() => tasteStore.removeTaste(taste.id).catch(handleError)}
            />
          }
        />
      ))}
    </>
  )
}

export default observer(LearnedTab)
