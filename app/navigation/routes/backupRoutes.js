import ArchiveImportScreen from '../../screens/backup/ArchiveImportScreen'
import BackupScreen from '../../screens/backup/BackupScreen'
import RestoreScreen from '../../screens/backup/RestoreScreen'

export const BACKUP_ROUTES = {
  ArchiveImport: { component: ArchiveImportScreen },
  Backup: { component: BackupScreen },
  Restore: { component: RestoreScreen },
}
