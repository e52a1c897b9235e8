import { observer } from 'mobx-react-lite'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { DEFAULT_SORT, SORT_LABELS } from '../../domain/features/library/libraryFilter'
import { useAction } from '../../hooks/core/useAction'
import { useBreakpoints } from '../../style/useBreakpoints'
import ChoiceSheet from '../core/ChoiceSheet'
import IconButton from '../core/IconButton'

const SORT_OPTIONS = Object.entries(SORT_LABELS).map(([value, title]) => ({ value, title }))

/** Chooses the sort and, on a narrow screen, the list or the grid. Every recipe list shares both choices. */
function ViewButtons() {
  const { settingsStore } = useStores()
  const { librarySort, isLibraryGrid } = settingsStore
  const openSheet = useSheet()
  const { isWide } = useBreakpoints()

  const chooseSort = useAction(async () => {
    const sort = await openSheet(ChoiceSheet, { title: 'Sort by', options: SORT_OPTIONS, selectedValue: librarySort })
    if (sort) await settingsStore.updateSettings({ librarySort: sort })
  })
  const toggleGrid = useAction(() => settingsStore.updateSettings({ isLibraryGrid: !isLibraryGrid }))

  return (
    <>
      <IconButton
        icon='swap-vertical'
        label={`Sort: ${SORT_LABELS[librarySort]}`}
        color={librarySort === DEFAULT_SORT ? 'textMuted' : 'accent'}
        onPress={chooseSort.run}
      />
      {!isWide && (
        <IconButton
          icon={isLibraryGrid ? 'view-list-outline' : 'view-grid-outline'}
          label={isLibraryGrid ? 'Show as a list' : 'Show as a grid'}
          onPress={toggleGrid.run}
        />
      )}
    </>
  )
}

export default observer(ViewButtons)
