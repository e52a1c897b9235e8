/** Whether one deletion, insertion, substitution or transposition turns `word` into `name`. */
export function isOneEditApart(word, name) {
  if (Math.abs(word.length - name.length) > 1 || word === name) return false
  let offset = 0
  while (word[offset] === name[offset]) offset++
  const isTransposed = word[offset] === name[offset + 1] && word[offset + 1] === name[offset]
  const hasSameSuffix = (wordSkip, nameSkip) => word.slice(offset + wordSkip) === name.slice(offset + nameSkip)
  return hasSameSuffix(1, 0) || hasSameSuffix(0, 1) || hasSameSuffix(1, 1) || (isTransposed && hasSameSuffix(2, 2))
}
