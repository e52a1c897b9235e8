export function createFakeAlarm() {
  const alarm = {
    isRinging: false,
    startAlarm: async () => void (alarm.isRinging = true),
    stopAlarm: () => void (alarm.isRinging = false),
  }
  return alarm
}
