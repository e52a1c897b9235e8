import { useNavigation } from '@react-navigation/native'

import Icon from '../core/Icon'
import IconList from '../core/IconList'
import ListRow from '../core/ListRow'

const SOURCE_HINTS = [
  { icon: 'web', text: 'Recipe pages, without the life story' },
  { icon: 'play-circle-outline', text: 'TikTok, Instagram and YouTube captions' },
  { icon: 'share-variant-outline', text: 'From any app: tap Share, then choose Saltbox' },
]

export default function SupportedSources() {
  const navigation = useNavigation()
  return (
    <>
      <IconList items={SOURCE_HINTS} />
      <ListRow
        icon='archive-arrow-down-outline'
        title='Import from Paprika or Mela'
        trailing={<Icon name='chevron-right' />}
        onPress={() => navigation.navigate('ArchiveImport')}
      />
    </>
  )
}
