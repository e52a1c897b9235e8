import { formatLocalDate, toLocalDate } from '../../lib/localDate'
import ChoiceSheet from '../core/ChoiceSheet'

function createOption({ id, parentVariantId, label, changeSummary, createdAt }, index, variants) {
  const date = formatLocalDate(toLocalDate(new Date(createdAt)))
  const parentIndex = variants.findIndex(variant => variant.id === parentVariantId)
  const isBranch = parentIndex !== -1 && parentIndex !== index - 1
  return {
    value: id,
    title: `${index + 1}. ${label}`,
    description: [changeSummary, isBranch ? `${date} · from variant ${parentIndex + 1}` : date]
      .filter(Boolean)
      .join('\n'),
  }
}

/** Closes with the id of the chosen variant. `variants` come from RecipeStore.listVariants. */
export default function VariantSheet({ variants, selectedId, onClose }) {
  const options = variants.map(createOption).reverse()
  return <ChoiceSheet title='Variants' options={options} selectedValue={selectedId} onClose={onClose} />
}
