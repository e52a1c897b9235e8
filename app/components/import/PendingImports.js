export default function PendingImports() {
  return null
}
