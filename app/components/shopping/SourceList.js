import { observer } from 'mobx-react-lite'
import { StyleSheet, View } from 'react-native'

import { useStores } from '../../context/StoresContext'
import { describeSource } from '../../domain/features/shopping/formatShoppingList'
import { useListChange } from '../../hooks/shopping/useListChange'
import { spacing } from '../../style/tokens'
import IconButton from '../core/IconButton'
import ListRow from '../core/ListRow'
import Section from '../core/Section'
import LabelReminder from '../rules/LabelReminder'

/** The meals and recipes that the list is for, and the coming meals that it is not for. */
function SourceList() {
  const { shoppingStore } = useStores()
  const changeList = useListChange()
  const { listedSources, unlistedMeals } = shoppingStore.list

  function renderSource(source) {
    const { title, description } = describeSource(source)
    const action = source.isActive ? (
      <IconButton
        icon='close'
        label={`Remove ${title}`}
        onPress={() => changeList(`Removed ${title}`, () => shoppingStore.removeSource(source))}
      />
    ) : (
      <IconButton
        icon='plus'
        color='accent'
        label={`Add ${title}`}
        onPress={() => changeList(`Added ${title}`, () => shoppingStore.addMeals([source.id]))}
      />
    )
    return <ListRow key={source.id} title={title} description={description} action={action} />
  }

  return (
    <View style={styles.container}>
      {unlistedMeals.length > 0 && (
        <Section title='Planned, not on the list'>{unlistedMeals.map(renderSource)}</Section>
      )}
      {listedSources.length > 0 && (
        <Section title='Shopping for'>
          {listedSources.map(renderSource)}
          <LabelReminder />
        </Section>
      )}
    </View>
  )
}

export default observer(SourceList)

const styles = StyleSheet.create({
  container: { gap: spacing.md, padding: spacing.lg },
})
