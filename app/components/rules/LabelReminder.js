import Notice from '../core/Notice'

export default function LabelReminder() {
  return <Notice>Always check product labels for allergens yourself.</Notice>
}
