/** Returns one form for texts that differ only in letter case, spacing or Unicode composition. */
export function foldText(text) {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim()
}
