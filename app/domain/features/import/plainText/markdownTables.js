const TABLE_ROW = /^\|.*\|$/
const DELIMITER_ROW = /^\|[ :|-]+\|$/
const AMOUNT_HEADER = /amount|quantity|qty|weight/i

function splitCells(row) {
  return row
    .slice(1, -1)
    .split('|')
    .map(cell => cell.trim())
}

/** "| Shallot | 1, minced | optional |" gives "1 Shallot, minced, optional". */
function formatRow(cells, amountIndex) {
  const [amount, ...amountNotes] = (cells[amountIndex] ?? '').split(', ')
  if (!/^\p{N}/u.test(amount)) return cells.filter(Boolean).join(', ')
  const [name = '', ...notes] = cells.filter((cell, index) => cell && index !== amountIndex)
  return [`${amount} ${name}`, ...amountNotes, ...notes].join(', ')
}

/** Turns each row of a Markdown table into a plain line, and the header of an ingredient table into its label. */
export function flattenMarkdownTables(lines) {
  let amountIndex = -1
  return lines.map((line, index) => {
    if (!TABLE_ROW.test(line) || DELIMITER_ROW.test(line)) return line
    const cells = splitCells(line)
    const isHeader = DELIMITER_ROW.test(lines[index + 1] || lines[index + 2] || '')
    if (!isHeader) return formatRow(cells, amountIndex)
    amountIndex = cells.findIndex(cell => AMOUNT_HEADER.test(cell))
    return /ingredient/i.test(line) ? 'Ingredients' : cells.join(', ')
  })
}
