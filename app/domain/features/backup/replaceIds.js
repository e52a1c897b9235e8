const ID_FIELD_NAME = /^id$|Ids?$/

/**
 * Returns `record` with each id that is a key of `storedIds` replaced. Ids are unique across sections, except that a
 * recipe's chat has the id of its recipe, which it must keep.
 * @param {Map<string, string>} storedIds From a backup's id to the id of the same record on the phone.
 */
export function replaceIds(record, storedIds) {
  if (storedIds.size === 0) return record
  const replaceValue = value => (Array.isArray(value) ? value.map(replaceValue) : (storedIds.get(value) ?? value))
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [name, ID_FIELD_NAME.test(name) ? replaceValue(value) : value]),
  )
}
