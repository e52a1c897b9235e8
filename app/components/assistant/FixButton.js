export default function FixButton() {
  return null
}
