import { openURL } from 'expo-linking'

import { useAction } from '../../hooks/core/useAction'
import Icon from '../core/Icon'
import ListRow from '../core/ListRow'

/** Needs a `name`, a `url` or both. */
export default function SourceLink({ name, url }) {
  const openSource = useAction(() => openURL(url))
  if (!url) return <ListRow icon='book-open-outline' title={`From ${name}`} />

  const [siteName] = url.replace(/^https?:\/\/(www\.)?/i, '').split(/[/?#]/)
  return (
    <ListRow
      role='link'
      icon='web'
      title={`From ${name ?? siteName}`}
      description={name && siteName}
      trailing={<Icon name='open-in-new' size={18} />}
      onPress={openSource.run}
    />
  )
}
