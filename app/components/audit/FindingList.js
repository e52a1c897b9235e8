import { useStores } from '../../context/StoresContext'
import { useErrorHandler } from '../../hooks/core/useErrorHandler'
import Button from '../core/Button'
import ListRow from '../core/ListRow'
import Section from '../core/Section'
import FindingCard from './FindingCard'

const SECTION_TITLES = {
  unused_ingredient: 'Never used',
  missing_ingredient: 'Not in the ingredients',
  no_oven_temp: 'No oven temperature',
  other: 'Worth a look',
}

/** The open findings by type, then the dismissed ones. */
export default function FindingList({ draftId, findings, onEdit }) {
  const { draftStore } = useStores()
  const handleError = useErrorHandler()
  const dismissedFindings = findings.filter(finding => finding.state === 'dismissed')

  function setDismissed(finding, isDismissed) {
    draftStore.setFindingDismissed(draftId, finding.key, isDismissed).catch(handleError)
  }

  function renderSection([type, title]) {
    const openFindings = findings.filter(finding => finding.type === type && finding.state === 'open')
    if (openFindings.length === 0) return null
    return (
      <Section key={type} title={title}>
        {openFindings.map((finding, index) => (
          <FindingCard
            key={index}
            draftId={draftId}
            finding={finding}
            onEdit={() => onEdit(finding)}
            onDismiss={() => setDismissed(finding, true)}
          />
        ))}
      </Section>
    )
  }

  return (
    <>
      {Object.entries(SECTION_TITLES).map(renderSection)}
      {dismissedFindings.length > 0 && (
        <Section title='Dismissed'>
          {dismissedFindings.map((finding, index) => (
            <ListRow
              key={index}
              title={finding.lineLabel}
              description={finding.message}
              action={<Button variant='text' label='Restore' onPress={() => setDismissed(finding, false)} />}
            />
          ))}
        </Section>
      )}
    </>
  )
}
