export default function ScheduleRow() {
  return null
}
