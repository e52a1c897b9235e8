import pluralize from 'pluralize'

/** "1 recipe", "2,000 recipes". */
export function formatCount(count, noun) {
  return `${count.toLocaleString()} ${pluralize(noun, count)}`
}
