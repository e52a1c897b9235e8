export default function ShoppingListButton() {
  return null
}
