import { useNavigation } from '@react-navigation/native'
import { observer } from 'mobx-react-lite'

import { useSheet } from '../../context/SheetContext'
import { useStores } from '../../context/StoresContext'
import { formatImportLabel } from '../../domain/features/import/pendingImport'
import ChoiceSheet from '../core/ChoiceSheet'
import LibraryBanner from '../library/LibraryBanner'

const HEADING = 'Waiting to import'

function PendingImports() {
  const { pendingImports } = useStores().importStore
  const navigation = useNavigation()
  const openSheet = useSheet()
  if (pendingImports.length === 0) return null

  const options = pendingImports.map(pendingImport => ({
    value: pendingImport.id,
    title: formatImportLabel(pendingImport),
  }))
  const isSingle = options.length === 1

  async function openImport() {
    const importId = isSingle ? options[0].value : await openSheet(ChoiceSheet, { title: HEADING, options })
    if (importId) navigation.navigate('Import', { importId })
  }

  return (
    <LibraryBanner
      icon='tray-arrow-down'
      title={isSingle ? options[0].title : `${options.length} recipes`}
      description={HEADING}
      onPress={openImport}
    />
  )
}

export default observer(PendingImports)
