import { openURL } from 'expo-linking'

import { useAction } from '../../hooks/core/useAction'
import Icon from '../core/Icon'
import ListRow from '../core/ListRow'

export default function SourceLink({ url }) {
  const openSource = useAction(() => openURL(url))
  const [siteName] = url.replace(/^https?:\/\/(www\.)?/i, '').split(/[/?#]/)
  return (
    <ListRow
      role='link'
      icon='web'
      title={`From ${siteName}`}
      trailing={<Icon name='open-in-new' size={18} />}
      onPress={openSource.run}
    />
  )
}
