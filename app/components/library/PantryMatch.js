import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { useAction } from '../../hooks/core/useAction'
import { createStyles } from '../../style/createStyles'
import { radii, spacing } from '../../style/tokens'
import Button from '../core/Button'
import Span from '../core/Span'
import Text from '../core/Text'
import RecipeRow from './RecipeRow'

/** A result of "What can I make?": the recipe, what it uses and lacks, and the way to the shopping list. */
function PantryMatch({ recipe }) {
  const styles = useStyles()
  const { pantryStore, ruleStore, shoppingStore } = useStores()
  const navigation = useNavigation()
  const { id, title, ownedNames, missingNames } = recipe
  const isComplete = missingNames.length === 0
  const addMissing = useAction(() => pantryStore.addMissingToList(id))
  const buttonProps = shoppingStore.list.listedSources.some(source => source.id === id)
    ? {
        icon: 'basket-check-outline',
        label: 'On your list',
        onPress: () => navigation.popTo('Tabs', { screen: 'Shopping' }),
      }
    : { icon: 'basket-plus-outline', label: 'Add to list', onPress: addMissing.run }

  return (
    <View style={styles.card}>
      <RecipeRow
        recipe={recipe}
        rules={ruleStore.rulesInForce}
        onPress={() => navigation.navigate('RecipeDetail', { recipeId: id })}
      />
      <View style={styles.footer}>
        <View style={styles.texts}>
          <Text variant='caption'>
            <Span isBold>{isComplete ? 'You have everything' : `Missing ${missingNames.length}: `}</Span>
            {missingNames.join(', ')}
          </Text>
          <Text variant='caption' color='textMuted'>
            Uses {ownedNames.join(', ')}
          </Text>
        </View>
        {!isComplete && (
          <Button variant='text' aria-label={`${buttonProps.label}: ${title}`} style={styles.button} {...buttonProps} />
        )}
      </View>
    </View>
  )
}

export default observer(PantryMatch)

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radii.surface, backgroundColor: colors.surface },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  texts: { flex: 1, paddingVertical: spacing.sm, paddingLeft: spacing.xs },
  button: { maxWidth: '45%', paddingRight: spacing.xs },
}))
