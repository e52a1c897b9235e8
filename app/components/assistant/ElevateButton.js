export default function ElevateButton() {
  return null
}
