import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { formatCount } from '../../domain/text/formatCount'
import { useShareRecipeFile } from '../../hooks/backup/useShareRecipeFile'
import { useAction } from '../../hooks/core/useAction'
import { useDeleteRecipes } from '../../hooks/library/useDeleteRecipes'
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../style/tokens'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'

function SelectionActions({ selection }) {
  const { recipeStore } = useStores()
  const navigation = useNavigation()
  const shareRecipeFile = useShareRecipeFile()
  const deleteRecipes = useDeleteRecipes()
  const { run: runAction } = useAction(handler => handler())
  const { recipeIds } = selection
  const isDisabled = recipeIds.length === 0

  async function shareRecipes() {
    const recipe = recipeIds.length === 1 ? await recipeStore.loadRecipe(recipeIds[0]) : null
    const name = recipe?.variant.recipeText.title ?? formatCount(recipeIds.length, 'recipe')
    await shareRecipeFile({ recipeIds, name, isCollection: false })
  }

  const actions = [
    { icon: 'tag-outline', label: 'Tag', handler: () => navigation.navigate('TagRecipes', { recipeIds }) },
    {
      icon: 'folder-plus-outline',
      label: 'Collect',
      handler: () => navigation.navigate('AddToCollection', { recipeIds }),
    },
    { icon: 'share-variant-outline', label: 'Share', handler: shareRecipes },
    {
      icon: 'trash-can-outline',
      label: 'Delete',
      color: 'error',
      handler: () => deleteRecipes(recipeIds, () => selection.endSelection()),
    },
  ]

  return (
    <View style={[styles.bar, isDisabled && styles.disabled]}>
      {actions.map(({ icon, label, color = 'text', handler }) => (
        <Touchable key={label} isDisabled={isDisabled} onPress={() => runAction(handler)} style={styles.action}>
          <Icon name={icon} color={color} />
          <Text variant='caption' color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

export default observer(SelectionActions)

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  disabled: { opacity: 0.4 },
  action: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
  },
})
