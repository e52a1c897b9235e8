export { FileSession as ArchiveStore } from './backup/FileSession'
