import { useScrollToTop } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { observer } from 'mobx-react-lite'
import { useCallback, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useRecipeSearch } from '../../hooks/library/useRecipeSearch'
import { spacing } from '../../style/tokens'
import Button from '../core/Button'
import Chip from '../core/Chip'
import EmptyState from '../core/EmptyState'
import ErrorCard from '../core/ErrorCard'
import Text from '../core/Text'
import CookingForControl from '../people/CookingForControl'
import StyleChips from '../style/StyleChips'
import RecipeRow from './RecipeRow'
import SearchField from './SearchField'

// FlashList would otherwise keep a newly saved recipe out of view, above the first row.
const SCROLL_ANCHORING = { disabled: true }

/**
 * The saved recipes with search and filters. `header` and `emptyState` show only while nothing is filtered. With `meal`,
 * the warnings are those for its guests.
 */
function RecipeBrowser({ onSelect, header, emptyState, meal }) {
  const searchStore = useRecipeSearch(meal)
  const { filter, recipes, rules, isFiltered, error } = searchStore
  const [searchFieldKey, setSearchFieldKey] = useState(0)
  const listRef = useRef(null)
  useScrollToTop(listRef)

  const updateFilter = useCallback(
    changes => {
      searchStore.updateFilter(changes)
      listRef.current?.scrollToOffset({ offset: 0, animated: false })
    },
    [searchStore],
  )
  const updateQuery = useCallback(query => updateFilter({ query }), [updateFilter])

  function clearFilter() {
    setSearchFieldKey(searchFieldKey + 1)
    searchStore.clearFilter()
  }

  function renderRecipe({ item, index }) {
    return (
      <>
        {item.isPrefixMatch && !recipes[index - 1]?.isPrefixMatch && (
          <Text variant='caption' color='textMuted' style={styles.divider}>
            Longer words that start with “{filter.query}”
          </Text>
        )}
        <RecipeRow recipe={item} rules={rules} onSelect={onSelect} />
      </>
    )
  }

  const noMatchState = (
    <EmptyState icon='magnify' title='Nothing matches' message='Try another word, or fewer filters.'>
      <Button variant='secondary' label='Clear search and filters' onPress={clearFilter} />
    </EmptyState>
  )

  return (
    <>
      <View style={styles.filters}>
        <SearchField key={searchFieldKey} onSearch={updateQuery} />
        <StyleChips isScrollable value={filter} onChange={updateFilter}>
          {!meal && <CookingForControl />}
          {rules.length > 0 && (
            <Chip
              label='Hide rule breakers'
              icon='eye-off-outline'
              isSelected={filter.hidesViolations}
              onPress={() => updateFilter({ hidesViolations: !filter.hidesViolations })}
            />
          )}
        </StyleChips>
        {error && <ErrorCard error={error} onRetry={() => searchStore.reloadRecipes()} />}
      </View>
      {recipes && (
        <FlashList
          ref={listRef}
          data={recipes}
          keyExtractor={recipe => recipe.id}
          renderItem={renderRecipe}
          ListHeaderComponent={isFiltered ? null : header}
          ListEmptyComponent={isFiltered ? noMatchState : emptyState}
          onEndReached={() => searchStore.loadNextPage()}
          onEndReachedThreshold={1}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyboardShouldPersistTaps='handled'
          keyboardDismissMode='on-drag'
          contentContainerStyle={styles.list}
        />
      )}
    </>
  )
}

export default observer(RecipeBrowser)

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  divider: { paddingVertical: spacing.sm },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
})
