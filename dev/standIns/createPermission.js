/** A permission in localStorage that a request grants. Set `permission.<name>` to `denied` to see the app without it. */
export function createPermission(name) {
  const storageKey = `permission.${name}`

  async function getPermission() {
    return localStorage.getItem(storageKey) ?? 'requestable'
  }

  async function requestPermission() {
    if ((await getPermission()) === 'requestable') localStorage.setItem(storageKey, 'granted')
    return getPermission()
  }

  return { getPermission, requestPermission }
}
