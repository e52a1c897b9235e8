export default function DrinkDetails() {
  return null
}
