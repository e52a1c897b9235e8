import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import { formatLocalDate, toLocalDate } from '../../lib/localDate'
import ChoiceSheet from '../core/ChoiceSheet'
import Icon from '../core/Icon'
import ListRow from '../core/ListRow'
import Text from '../core/Text'

function createOption({ id, label, changeSummary, createdAt }, index) {
  const date = formatLocalDate(toLocalDate(new Date(createdAt)))
  return { value: id, title: `${index + 1}. ${label}`, description: [date, changeSummary].filter(Boolean).join(' · ') }
}

export default function VariantPicker({ recipe }) {
  const { recipeStore } = useStores()
  const openSheet = useSheet()
  const { variant, variantSummaries } = recipe
  const position = variantSummaries.findIndex(summary => summary.id === variant.id) + 1

  const chooseVariant = useAction(async () => {
    const options = variantSummaries.map(createOption).reverse()
    const variantId = await openSheet(ChoiceSheet, { title: 'Variants', options, selectedValue: variant.id })
    if (variantId) await recipeStore.selectVariant(recipe.id, variantId)
  })

  return (
    <ListRow
      icon='source-branch'
      title={variant.label}
      aria-label={`Variant: ${variant.label}, ${position} of ${variantSummaries.length}`}
      onPress={chooseVariant.run}
      trailing={
        <>
          <Text variant='caption' color='textMuted'>
            {position} of {variantSummaries.length}
          </Text>
          <Icon name='chevron-down' color='text' />
        </>
      }
    />
  )
}
