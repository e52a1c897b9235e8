import { useNavigation } from '@react-navigation/native'

import Icon from '../core/Icon'
import ListRow from '../core/ListRow'

/** Opens the text that `draft` or the saved `recipe` was imported from. Renders nothing if there is none. */
export default function SourceTextRow({ draft, recipe }) {
  const navigation = useNavigation()
  const text = draft ? draft.source?.text : recipe.originalText
  if (!text) return null
  return (
    <ListRow
      icon='text-box-outline'
      title='Original text'
      description={draft?.source.isExtractedByModel ? 'As the assistant read it' : undefined}
      trailing={<Icon name='chevron-right' />}
      onPress={() => navigation.navigate('SourceText', { text, sourceUrl: draft?.form.sourceUrl })}
    />
  )
}
