export default function PlannerScreen() {
  return null
}
