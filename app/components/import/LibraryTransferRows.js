import Icon from '../core/Icon'
import ListRow from '../core/ListRow'

/** The ways to bring in a whole library. `onSelect` gets the name of the route to open. */
export default function LibraryTransferRows({ onSelect }) {
  return (
    <>
      <ListRow
        icon='archive-arrow-down-outline'
        title='Move from another app'
        description='Paprika, Mela, Crouton and more'
        trailing={<Icon name='chevron-right' />}
        onPress={() => onSelect('ArchiveImport')}
      />
      <ListRow
        icon='backup-restore'
        title='Restore a backup'
        trailing={<Icon name='chevron-right' />}
        onPress={() => onSelect('Restore')}
      />
    </>
  )
}
