export default function SourceTextRow() {
  return null
}
