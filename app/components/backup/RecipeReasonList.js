import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'

import { maxWidths, spacing } from '../../style/tokens'
import Icon from '../core/Icon'
import ListRow from '../core/ListRow'
import Section from '../core/Section'

function ReasonRow({ title, reason, recipeId }) {
  const navigation = useNavigation()
  const linkProps = recipeId && {
    trailing: <Icon name='chevron-right' />,
    onPress: () => navigation.navigate('RecipeDetail', { recipeId }),
  }
  return <ListRow title={title} description={reason} {...linkProps} />
}

function renderItem({ item }) {
  return <View style={styles.item}>{item.heading ? <Section title={item.heading} /> : <ReasonRow {...item} />}</View>
}

/**
 * Lists recipes, which may be thousands, beneath `children`. A section without recipes is hidden.
 * @param {{ sections: { heading: string, recipes: { title: string, reason: string, recipeId?: string }[] }[] }} props
 */
export default function RecipeReasonList({ sections, children }) {
  const items = sections.flatMap(({ heading, recipes }) => (recipes.length > 0 ? [{ heading }, ...recipes] : []))
  return (
    <View style={styles.frame}>
      <FlashList
        data={items}
        renderItem={renderItem}
        getItemType={item => (item.heading ? 'heading' : 'recipe')}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        contentContainerStyle={styles.list}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: '100%', maxWidth: maxWidths.readable, alignSelf: 'center' },
  list: { padding: spacing.lg },
  header: { gap: spacing.md },
  item: { paddingTop: spacing.sm },
})
