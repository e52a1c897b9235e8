// A browser refuses to play sound before the first interaction, so ringing is recorded in localStorage under `alarm`.
export async function startAlarm() {
  localStorage.setItem('alarm', 'ringing')
}

export function stopAlarm() {
  localStorage.removeItem('alarm')
}
