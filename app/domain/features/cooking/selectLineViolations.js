/** Selects those of `violations` that are in the line at a LineLocation. */
export function selectLineViolations(violations, { partIndex, field, lineIndex }) {
  return violations.filter(
    ({ location }) => location?.partIndex === partIndex && location.field === field && location.lineIndex === lineIndex,
  )
}
