import { useNavigation } from '@react-navigation/native'

import ListRow from '../core/ListRow'
import Section from '../core/Section'

export default function BackupSettings() {
  const navigation = useNavigation()
  return (
    <Section title='Your recipes'>
      <ListRow
        icon='tray-arrow-up'
        title='Back up'
        description='Save everything to one file'
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon='backup-restore'
        title='Restore a backup'
        description='Adds what this phone is missing'
        onPress={() => navigation.navigate('Restore')}
      />
      <ListRow
        icon='archive-arrow-down-outline'
        title='Move from another app'
        description='Paprika, Mela, Crouton, Recipe Keeper and more'
        onPress={() => navigation.navigate('ArchiveImport')}
      />
    </Section>
  )
}
