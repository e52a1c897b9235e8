/** Returns null if `source`, after `repairSource`, is not JSON. */
export function parseJson(source, repairSource = text => text) {
  try {
    return JSON.parse(repairSource(source))
  } catch {
    return null
  }
}
