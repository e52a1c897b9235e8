import { useStores } from '../../context/StoresContext'
import { STAPLES_TITLE } from '../../domain/features/shopping/formatShoppingList'
import { buildIngredientLine } from '../../domain/recipe/buildDisplayLine'
import { createDisplayOptions } from '../../domain/recipe/buildDisplayRecipe'
import ListRow from '../core/ListRow'
import Sheet from '../core/Sheet'
import Span from '../core/Span'
import Text from '../core/Text'

const STAPLE_OPTIONS = [
  { value: 'buyOnce', icon: 'basket-plus-outline', title: 'Buy it this time' },
  { value: 'unmarkStaple', icon: 'cupboard-outline', title: 'I don’t always have this' },
]
const MARK_STAPLE_OPTION = {
  value: 'markStaple',
  icon: 'cupboard-outline',
  title: 'I always have this',
  description: `Keeps it under “${STAPLES_TITLE}”`,
}

/** Shows each recipe's own line for `item`, with the notes that the list leaves out. Closes with an action's name. */
export default function ItemDetailsSheet({ item, onClose }) {
  const { units } = useStores().settingsStore
  const needs = item.typedItem ? [] : item.lines
  const stockOptions = item.isStaple ? STAPLE_OPTIONS : [MARK_STAPLE_OPTION]
  const options = [
    { value: 'edit', icon: 'pencil-outline', title: 'Edit', description: 'Name, amount and aisle' },
    ...(item.typedItem ? [] : stockOptions),
    { value: 'remove', icon: 'trash-can-outline', title: 'Remove from list' },
  ]

  return (
    <Sheet title={item.name} onClose={onClose}>
      {needs.map(({ ingredient, recipe, servings }, index) => (
        <Text key={index}>
          {buildIngredientLine(ingredient, createDisplayOptions(recipe, { servings, units })).text}
          <Span color='textMuted'> · {recipe.title}</Span>
        </Text>
      ))}
      {options.map(({ value, ...rowProps }) => (
        <ListRow key={value} onPress={() => onClose(value)} {...rowProps} />
      ))}
    </Sheet>
  )
}
