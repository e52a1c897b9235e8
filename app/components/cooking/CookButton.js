export default function CookButton() {
  return null
}
