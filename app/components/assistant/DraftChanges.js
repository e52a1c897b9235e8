export default function DraftChanges() {
  return null
}
