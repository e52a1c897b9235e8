export function createFakeCalendar() {
  return {}
}
