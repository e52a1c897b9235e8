export default function DishesInProgress() {
  return null
}
