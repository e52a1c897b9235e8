import { ROLE_LABELS } from '../../domain/features/rules/people'
import SegmentedControl from '../core/SegmentedControl'
import Text from '../core/Text'

const ROLE_OPTIONS = Object.entries(ROLE_LABELS).map(([value, label]) => ({ value, label }))

export default function RoleField({ label, value, onChange }) {
  return (
    <>
      <Text variant='caption' color='textMuted' isBold>
        {label}
      </Text>
      <SegmentedControl label={label} options={ROLE_OPTIONS} value={value} onChange={onChange} />
    </>
  )
}
