import { useSheet } from '../../context/SheetContext'
import { useShareRecipeFile } from '../../hooks/backup/useShareRecipeFile'
import { useAction } from '../../hooks/core/useAction'
import { useRecipeExport } from '../../hooks/recipe/useRecipeExport'
import ChoiceSheet from '../core/ChoiceSheet'
import IconButton from '../core/IconButton'

export default function ShareActions({ recipe }) {
  const openSheet = useSheet()
  const { printRecipe, sharePdf, shareText } = useRecipeExport(recipe)
  const shareRecipeFile = useShareRecipeFile()
  const shareFile = () => shareRecipeFile({ recipeIds: [recipe.id], name: recipe.variant.recipeText.title })

  const printAction = useAction(printRecipe)
  const shareAction = useAction(async () => {
    const options = [
      { icon: 'file-document-outline', title: 'As a PDF', description: 'A page to keep or print', value: sharePdf },
      { icon: 'text-long', title: 'As text', description: 'For a message or a note', value: shareText },
      {
        icon: 'package-variant-closed',
        title: 'As a Saltbox file',
        description: 'For another cook’s Saltbox, with photos and without your notes',
        value: shareFile,
      },
    ]
    const shareRecipe = await openSheet(ChoiceSheet, { title: 'Share this recipe', options })
    await shareRecipe?.()
  })

  return (
    <>
      <IconButton icon='printer-outline' label='Print' isDisabled={printAction.isRunning} onPress={printAction.run} />
      <IconButton
        icon='share-variant-outline'
        label='Share'
        isDisabled={shareAction.isRunning}
        onPress={shareAction.run}
      />
    </>
  )
}
