import { useNavigation } from '@react-navigation/native'

import Icon from '../core/Icon'
import ListRow from '../core/ListRow'

/** Opens the text that `draft` was imported from. Renders nothing for any other draft. */
export default function SourceTextRow({ draft }) {
  const navigation = useNavigation()
  if (!draft.source) return null
  return (
    <ListRow
      icon='text-box-outline'
      title='Original text'
      description={draft.source.isExtractedByModel ? 'The assistant read the recipe from this' : undefined}
      trailing={<Icon name='chevron-right' />}
      onPress={() => navigation.navigate('SourceText', { draftId: draft.id })}
    />
  )
}
