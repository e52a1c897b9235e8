import { formatCount } from '../../domain/text/formatCount'
import ListRow from '../core/ListRow'
import Text from '../core/Text'

/** A collection or a tag, with its count of recipes. Takes the props of ListRow. */
export default function GroupRow({ group: { name, recipeCount }, ...rowProps }) {
  return (
    <ListRow
      title={name}
      aria-label={`${name}, ${formatCount(recipeCount, 'recipe')}`}
      trailing={<Text color='textMuted'>{recipeCount.toLocaleString()}</Text>}
      {...rowProps}
    />
  )
}
