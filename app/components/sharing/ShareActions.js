export default function ShareActions() {
  return null
}
