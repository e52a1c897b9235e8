import { FlashList } from '@shopify/flash-list'
import { View } from 'react-native'

import { useSheet } from '../../context/SheetContext'
import { formatCount } from '../../domain/text/formatCount'
import { createStyles } from '../../style/createStyles'
import { maxWidths, radii, sizes, spacing } from '../../style/tokens'
import Button from '../core/Button'
import Icon from '../core/Icon'
import Screen from '../core/Screen'
import ScrollBody from '../core/ScrollBody'
import Sheet from '../core/Sheet'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import ViolationSummary from '../rules/ViolationSummary'
import SharedRecipePreview from './SharedRecipePreview'

const TITLE = 'Shared with you'

function PreviewSheet({ item, onClose }) {
  return (
    <Sheet title={item.title} onClose={onClose}>
      <SharedRecipePreview item={item} />
    </Sheet>
  )
}

function SharedRecipeRow({ item }) {
  const styles = useStyles()
  const openSheet = useSheet()
  return (
    <Touchable onPress={() => openSheet(PreviewSheet, { item })} style={styles.row}>
      <View style={styles.rowTexts}>
        <Text>{item.title}</Text>
        <ViolationSummary violations={item.violations} />
      </View>
      <Icon name='chevron-right' />
    </Touchable>
  )
}

function SingleRecipeReview({ archiveImport }) {
  const [item] = archiveImport.items
  const hasViolation = item.violations.some(({ severity }) => severity === 'contains')
  const buttonProps = hasViolation ? { variant: 'danger', label: 'Add with warning' } : { label: 'Add to my library' }

  function addRecipe() {
    if (hasViolation) archiveImport.setViolationsAccepted(true)
    archiveImport.importRecipes()
  }

  return (
    <Screen title={TITLE} footer={<Button {...buttonProps} onPress={addRecipe} />}>
      <ScrollBody tabIndex={0}>
        <Text variant='title'>{item.title}</Text>
        <SharedRecipePreview item={item} />
      </ScrollBody>
    </Screen>
  )
}

/** Shows the recipes of a shared file, checked against this cook's rules, before any is added. */
export default function SharedRecipesReview({ name, isCollection, archiveImport }) {
  const styles = useStyles()
  const { items } = archiveImport
  if (items.length === 1) return <SingleRecipeReview archiveImport={archiveImport} />

  const header = (
    <View style={styles.header}>
      <Text variant='title'>{name}</Text>
      <Text color='textMuted'>
        Tap a recipe to read it first.{isCollection && ' They’ll be added as a collection.'}
      </Text>
    </View>
  )
  const addButton = (
    <Button label={`Add ${formatCount(items.length, 'recipe')}`} onPress={() => archiveImport.importRecipes()} />
  )
  return (
    <Screen title={TITLE} footer={addButton}>
      <View style={styles.frame}>
        <FlashList
          data={items}
          renderItem={({ item }) => <SharedRecipeRow item={item} />}
          ListHeaderComponent={header}
          contentContainerStyle={styles.list}
        />
      </View>
    </Screen>
  )
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, width: '100%', maxWidth: maxWidths.readable, alignSelf: 'center' },
  list: { padding: spacing.lg },
  header: { gap: spacing.xs, marginBottom: spacing.xs },
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.surface,
    backgroundColor: colors.surface,
  },
  rowTexts: { flex: 1, gap: spacing.xs },
}))
