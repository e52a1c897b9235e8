import { useNavigation } from '@react-navigation/native'

import Icon from '../core/Icon'
import IconList from '../core/IconList'
import ListRow from '../core/ListRow'

const SOURCE_HINTS = [
  { icon: 'web', text: 'Recipe pages, without the life story' },
  { icon: 'play-circle-outline', text: 'TikTok, Instagram, YouTube, Facebook and Pinterest' },
  { icon: 'share-variant-outline', text: 'From any app: tap Share, then choose Saltbox' },
]

export default function SupportedSources() {
  const navigation = useNavigation()
  return (
    <>
      <IconList items={SOURCE_HINTS} />
      <ListRow
        icon='archive-arrow-down-outline'
        title='Move from another app'
        description='Paprika, Mela, Crouton and more'
        trailing={<Icon name='chevron-right' />}
        onPress={() => navigation.navigate('ArchiveImport')}
      />
    </>
  )
}
