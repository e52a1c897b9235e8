import escapeHtml from 'escape-html'

/**
 * HTML that is not escaped again.
 * @typedef {{ html: string }} Markup
 */

function serializeValue(value) {
  if (value === null || value === undefined || value === false) return ''
  if (Array.isArray(value)) return value.map(serializeValue).join('')
  return typeof value === 'object' ? value.html : escapeHtml(value)
}

/**
 * A template tag that escapes every interpolated string, joins arrays and drops null, undefined and false.
 * @returns {Markup}
 */
export function markup(literals, ...values) {
  return { html: literals.reduce((html, literal, index) => html + serializeValue(values[index - 1]) + literal) }
}
