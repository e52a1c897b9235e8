import { useScrollToTop } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'
import { useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { EMPTY_FILTER } from '../../domain/features/library/libraryFilter'
import { useColumnCount } from '../../hooks/library/useColumnCount'
import { spacing } from '../../style/tokens'
import { useBreakpoints } from '../../style/useBreakpoints'
import ErrorCard from '../core/ErrorCard'
import ScrollBody from '../core/ScrollBody'
import Text from '../core/Text'
import FilterChips from './FilterChips'
import FilterSummary from './FilterSummary'
import NoMatchState from './NoMatchState'
import RecipeListItem from './RecipeListItem'
import RecyclingList from './RecyclingList'
import SearchField from './SearchField'
import ViewButtons from './ViewButtons'

const HEADING_FORMATTERS = {
  notes: () => 'In the notes or the source',
  prefix: query => `Longer words that start with “${query}”`,
}

/** Puts a heading before the first recipe of each match type that has one. */
function insertHeadings(recipes) {
  return recipes.flatMap((recipe, index) => {
    const { matchType } = recipe
    const needsHeading = matchType in HEADING_FORMATTERS && matchType !== recipes[index - 1]?.matchType
    return needsHeading ? [{ id: matchType, isHeading: true }, recipe] : [recipe]
  })
}

const getItemKey = item => item.id
const getItemType = item => (item.isHeading ? 'heading' : 'recipe')

function spanHeading(layout, item, index, columnCount) {
  layout.span = item.isHeading ? columnCount : 1
}

/**
 * The recipes of `searchStore` with search and filters, or `emptyState` if there are none to filter. `banners` show in
 * both cases. `onOpenPantry(query)` adds the ways into "What can I make?".
 */
function RecipeList({ searchStore, selection, banners, emptyState, onPress, onLongPress, onOpenPantry }) {
  const { filter, loadedSort, recipes, correctedQuery, isScopeEmpty, error } = searchStore
  const columnCount = useColumnCount()
  const { isWide, isShort } = useBreakpoints()
  const [searchFieldKey, setSearchFieldKey] = useState(0)
  const items = useMemo(() => insertHeadings(recipes ?? []), [recipes])
  const updateQuery = useCallback(query => searchStore.updateFilter({ query }), [searchStore])
  const listRef = useRef(null)
  useScrollToTop(listRef)
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [filter, loadedSort])

  function clearSearch() {
    setSearchFieldKey(searchFieldKey + 1)
    searchStore.updateFilter(EMPTY_FILTER)
  }

  function renderItem({ item }) {
    if (item.isHeading) {
      return (
        <Text variant='caption' color='textMuted' isBold style={styles.heading}>
          {HEADING_FORMATTERS[item.id](correctedQuery ?? filter.query)}
        </Text>
      )
    }
    return (
      <RecipeListItem
        recipe={item}
        searchStore={searchStore}
        selection={selection}
        isCard={columnCount > 1}
        onPress={onPress}
        onLongPress={onLongPress}
      />
    )
  }

  const errorCard = error && <ErrorCard error={error} onRetry={() => searchStore.reloadRecipes()} />
  if (!recipes || isScopeEmpty) {
    return (
      <ScrollBody>
        {errorCard}
        {isScopeEmpty && <View>{banners}</View>}
        {isScopeEmpty && emptyState}
      </ScrollBody>
    )
  }

  // A phone on its side has no height for rows of chips.
  const hasInlineChips = isWide && isShort
  const chips = <FilterChips searchStore={searchStore} isSingleRow={hasInlineChips} onOpenPantry={onOpenPantry} />
  const header = (
    <View style={styles.header}>
      {!hasInlineChips && chips}
      <FilterSummary searchStore={searchStore} />
      {errorCard}
      {banners}
    </View>
  )

  return (
    <>
      <View style={[styles.toolbar, isShort && styles.shortToolbar]}>
        <SearchField key={searchFieldKey} onSearch={updateQuery} style={styles.searchField} />
        <ViewButtons />
        {hasInlineChips && <View style={styles.inlineChips}>{chips}</View>}
      </View>
      <RecyclingList
        key={columnCount}
        ref={listRef}
        data={items}
        numColumns={columnCount}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        overrideItemLayout={spanHeading}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoMatchState query={filter.query} onClear={clearSearch} onOpenPantry={onOpenPantry} />}
        onEndReached={() => searchStore.loadNextPage()}
        contentContainerStyle={styles.list}
      />
    </>
  )
}

export default observer(RecipeList)

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
  },
  shortToolbar: { paddingTop: spacing.xs },
  searchField: { flex: 1, marginRight: spacing.xs },
  inlineChips: { flex: 2, overflow: 'hidden', paddingHorizontal: spacing.lg },
  // Each cell adds spacing.xs, which gives the screen's usual margin.
  list: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  header: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  heading: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
})
