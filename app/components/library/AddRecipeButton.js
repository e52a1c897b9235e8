import { useNavigation } from '@react-navigation/native'

import { useSheet } from '../../context/SheetContext'
import { useNewRecipe } from '../../hooks/drafts/useNewRecipe'
import { usePhotoImport } from '../../hooks/import/usePhotoImport'
import { createStyles } from '../../style/createStyles'
import ChoiceSheet from '../core/ChoiceSheet'
import IconButton from '../core/IconButton'

export default function AddRecipeButton({ style }) {
  const styles = useStyles()
  const navigation = useNavigation()
  const openSheet = useSheet()
  const importPhotos = usePhotoImport()
  const openNewRecipe = useNewRecipe()

  async function openMenu() {
    const options = [
      {
        icon: 'link-variant',
        title: 'Import',
        description: 'From a web page, a video or text',
        value: () => navigation.navigate('Import'),
      },
      {
        icon: 'camera-outline',
        title: 'Photo',
        description: 'A card, a cookbook page or a screenshot',
        value: importPhotos,
      },
      { icon: 'pencil-outline', title: 'New recipe', description: 'Write your own', value: openNewRecipe },
    ]
    const runChoice = await openSheet(ChoiceSheet, { title: 'Add a recipe', options })
    runChoice?.()
  }

  return (
    <IconButton
      icon='plus'
      label='Add a recipe'
      color='textInverse'
      iconSize={28}
      onPress={openMenu}
      style={[styles.button, style]}
    />
  )
}

const useStyles = createStyles(({ colors }) => ({
  button: { width: 52, height: 52, backgroundColor: colors.accent },
}))
