import { formatShoppingLine } from '../../domain/features/shopping/shoppingLines'
import Button from '../core/Button'
import ListRow from '../core/ListRow'
import Sheet from '../core/Sheet'

/** Shows each recipe's own line for `item`, with the notes that the list leaves out. Closes with true to remove it. */
export default function ItemDetailsSheet({ item, units, onClose }) {
  return (
    <Sheet title={item.name} onClose={onClose}>
      {item.lines.map(line => (
        <ListRow
          key={line.id}
          title={formatShoppingLine(line, units)}
          description={line.recipeTitle ?? 'Added by you'}
        />
      ))}
      <Button variant='text' icon='trash-can-outline' label='Remove from list' onPress={() => onClose(true)} />
    </Sheet>
  )
}
