export default function PhotoSettings() {
  return null
}
