export function createFakeShareIntake() {
  return {}
}
