import Card from '../core/Card'
import ConfirmationSheet from '../core/ConfirmationSheet'
import ViolationList from './ViolationList'

/** Asks before a typed or imported recipe that breaks a rule is saved. */
export default function RuleViolationSheet({ violations, onClose }) {
  return (
    <ConfirmationSheet
      isDestructive
      title='Save a recipe that breaks a rule?'
      message='It will carry a warning wherever it appears.'
      confirmLabel='Save with warning'
      onClose={onClose}
    >
      <Card>
        <ViolationList violations={violations} />
      </Card>
    </ConfirmationSheet>
  )
}
