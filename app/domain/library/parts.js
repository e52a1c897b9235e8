export function getPartName(part, partIndex) {
  return part.name || `Part ${partIndex + 1}`
}
