export default function AddToListButton() {
  return null
}
