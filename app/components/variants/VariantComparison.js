import { useMemo, useState } from 'react'

import { compareRecipes, FIELD_LABELS } from '../../domain/features/variants/compareRecipes'
import { summarizeRows } from '../../domain/features/variants/summarizeChanges'
import { groupItems } from '../../lib/collections'
import Notice from '../core/Notice'
import ScrollBody from '../core/ScrollBody'
import Section from '../core/Section'
import SegmentedControl from '../core/SegmentedControl'
import Text from '../core/Text'
import ComparisonRow from './ComparisonRow'

const SCOPE_OPTIONS = [
  { value: 'differences', label: 'Differences' },
  { value: 'all', label: 'Whole recipe' },
]

/** Leaves out the fields of the whole recipe, such as its title, while they are unchanged. */
function isChangedOrPartRow({ type, partName }) {
  return type !== 'unchanged' || partName !== null
}

function getSectionTitle({ partName, field }) {
  return [partName, FIELD_LABELS[field]].filter(Boolean).join(' · ')
}

/** Two RecipeTexts side by side, as written. `children` follow the summary. */
export default function VariantComparison({ beforeText, afterText, children }) {
  const [scope, setScope] = useState('differences')
  const rows = useMemo(() => compareRecipes(beforeText, afterText), [beforeText, afterText])
  const differences = rows.filter(row => row.type !== 'unchanged')
  const sections = groupItems(scope === 'all' ? rows.filter(isChangedOrPartRow) : differences, getSectionTitle)

  return (
    <ScrollBody hasColumns>
      <Text>{differences.length > 0 ? summarizeRows(rows) : 'These two have the same ingredients and steps.'}</Text>
      {beforeText.servings !== afterText.servings && (
        <Notice>They make different numbers of servings. Amounts are as written, not scaled to match.</Notice>
      )}
      {children}
      <SegmentedControl label='Show' options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
      {sections.map(sectionRows => (
        <Section key={getSectionTitle(sectionRows[0])} title={getSectionTitle(sectionRows[0])}>
          {sectionRows.map((row, index) => (
            <ComparisonRow key={index} row={row} isAbridged={scope === 'differences'} />
          ))}
        </Section>
      ))}
    </ScrollBody>
  )
}
