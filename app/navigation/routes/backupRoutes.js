export const BACKUP_ROUTES = {}
