/** Returns one form for texts that differ only in letter case, spacing, invisible characters or Unicode composition. */
export function foldText(text) {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()
}
