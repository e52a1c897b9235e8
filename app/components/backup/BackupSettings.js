export default function BackupSettings() {
  return null
}
