const ID_FIELD_NAME = /^id$|Ids?$/
/** The variant id in a result of getStepKey. */
const STEP_KEY_PREFIX = /^[^.]+(?=\.\d+$)/

/**
 * Returns `record` with each id that is a key of `storedIds` replaced, at any depth. Ids are unique across sections,
 * except that a recipe's chat has the id of its recipe, which it must keep.
 * @param {Map<string, string>} storedIds From a backup's id to the id of the same record on the phone.
 */
export function replaceIds(record, storedIds) {
  function replaceValue(value, fieldName) {
    if (Array.isArray(value)) return value.map(item => replaceValue(item, fieldName))
    if (typeof value === 'object' && value !== null) return replaceIds(value, storedIds)
    if (typeof value !== 'string' || !ID_FIELD_NAME.test(fieldName)) return value
    return storedIds.get(value) ?? value.replace(STEP_KEY_PREFIX, id => storedIds.get(id) ?? id)
  }

  if (storedIds.size === 0) return record
  return Object.fromEntries(Object.entries(record).map(([name, value]) => [name, replaceValue(value, name)]))
}
