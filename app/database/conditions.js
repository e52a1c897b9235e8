// Column names are interpolated into SQL here, so they must come from code, never from input.
import { splitIntoBatches } from '../lib/collections'

/** @typedef {{ sql: string, parameters: string[] }} Condition */

const MAX_TERMS_PER_BATCH = 100

export function joinConditions(conditions, operator) {
  const identity = operator === 'AND' ? 'TRUE' : 'FALSE'
  return {
    sql: `(${conditions.map(condition => condition.sql).join(` ${operator} `) || identity})`,
    parameters: conditions.flatMap(condition => condition.parameters),
  }
}

export function negateCondition({ sql, parameters }) {
  return { sql: `NOT ${sql}`, parameters }
}

/** A null value matches every row. */
export function matchColumns(valuesByColumnName) {
  const conditions = Object.entries(valuesByColumnName)
    .filter(([, value]) => value)
    .map(([columnName, value]) => ({ sql: `${columnName} = ?`, parameters: [value] }))
  return joinConditions(conditions, 'AND')
}

/** The terms are nested in batches, since SQLite limits the depth of an expression to 1,000. */
export function matchSubstrings(columnName, substrings) {
  const conditions = substrings.map(substring => ({ sql: `instr(${columnName}, ?) > 0`, parameters: [substring] }))
  const batches = splitIntoBatches(conditions, MAX_TERMS_PER_BATCH).map(batch => joinConditions(batch, 'OR'))
  return joinConditions(batches, 'OR')
}

/**
 * Matches a row if any of `columnNames` matches any of the GLOB `patterns`. GLOB skips ahead to the first character
 * after a "*", whereas `instr` tests every position.
 */
export function matchPatterns(columnNames, patterns) {
  const conditions = columnNames.flatMap(columnName =>
    patterns.map(pattern => ({ sql: `${columnName} GLOB ?`, parameters: [pattern] })),
  )
  return joinConditions(conditions, 'OR')
}
