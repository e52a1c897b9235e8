import { observer } from 'mobx-react-lite'

import { formatReview, listVariantReviews } from '../../domain/features/cooking/cookNotes'
import { useCookLog } from '../../hooks/cooking/useCookLog'
import { formatLocalDate, toLocalDate } from '../../lib/localDate'
import ChoiceSheet from '../core/ChoiceSheet'

function createOption({ id, parentVariantId, label, changeSummary, createdAt }, index, { variants, cookLog }) {
  const [latestReview] = listVariantReviews(cookLog, id).map(formatReview)
  const date = formatLocalDate(toLocalDate(new Date(createdAt)))
  const parentIndex = variants.findIndex(variant => variant.id === parentVariantId)
  const isBranch = parentIndex !== -1 && parentIndex !== index - 1
  return {
    value: id,
    title: `${index + 1}. ${label}`,
    description: [changeSummary, isBranch ? `${date} · from variant ${parentIndex + 1}` : date, latestReview]
      .filter(Boolean)
      .join('\n'),
  }
}

/** Closes with the id of the chosen variant. `variants` come from RecipeStore.listVariants. */
function VariantSheet({ variants, selectedId, onClose }) {
  const cookLog = useCookLog(variants[0].recipeId) ?? []
  const options = variants.map((variant, index) => createOption(variant, index, { variants, cookLog })).reverse()
  return <ChoiceSheet title='Variants' options={options} selectedValue={selectedId} onClose={onClose} />
}

export default observer(VariantSheet)
