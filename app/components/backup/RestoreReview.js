import { observer } from 'mobx-react-lite'

import { formatLocalDate, toLocalDate } from '../../lib/localDate'
import Icon from '../core/Icon'
import IconList from '../core/IconList'
import Section from '../core/Section'
import Text from '../core/Text'
import RuleSummary from '../rules/RuleSummary'
import { listContents } from './listContents'

function RuleCheckbox({ rule, isChecked, onToggle }) {
  return (
    <RuleSummary
      rule={rule}
      role='checkbox'
      aria-checked={isChecked}
      trailing={<Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} color='accent' />}
      onPress={onToggle}
    />
  )
}

/** What the opened backup holds. Its new rules come first, so that they are on screen when the cook confirms. */
function RestoreReview({ restore, confirmedRules, onToggleRule }) {
  const { incomingRules } = restore
  const contents = listContents(restore.contents.counts)
  const createdOn = toLocalDate(new Date(restore.reader.manifest.createdAt))

  return (
    <>
      {incomingRules.length > 0 && (
        <Section title={incomingRules.length === 1 ? 'Add this rule?' : 'Add these rules?'}>
          <Text color='textMuted'>Untick any that no longer apply.</Text>
          {incomingRules.map(rule => (
            <RuleCheckbox
              key={rule.id}
              rule={rule}
              isChecked={confirmedRules.includes(rule)}
              onToggle={() => onToggleRule(rule)}
            />
          ))}
        </Section>
      )}
      <Section title={`Backup of ${formatLocalDate(createdOn)}`}>
        {contents.length > 0 ? <IconList items={contents} /> : <Text>This backup is empty.</Text>}
        <Text color='textMuted'>Only what’s missing from this phone is added. Nothing here is replaced.</Text>
      </Section>
    </>
  )
}

export default observer(RestoreReview)
