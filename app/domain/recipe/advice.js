/** The fields of a variant or draft that hold the assistant's advice, with their titles. */
const ADVICE_TITLES = { labelChecks: 'Labels to check', safetyNotes: 'Food safety' }

/** @returns {{ field: string, title: string, lines: string[] }[]} The kinds of advice that `variant` has. */
export function listAdvice(variant) {
  return Object.entries(ADVICE_TITLES)
    .map(([field, title]) => ({ field, title, lines: variant[field] ?? [] }))
    .filter(({ lines }) => lines.length > 0)
}
