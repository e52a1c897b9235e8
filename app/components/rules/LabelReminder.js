import { LABEL_REMINDER } from '../../domain/features/rules/warningText'
import Notice from '../core/Notice'

export default function LabelReminder() {
  return <Notice>{LABEL_REMINDER}</Notice>
}
