import EmptyState from '../core/EmptyState'
import IconList from '../core/IconList'
import { listContents } from './listContents'

export default function RestoreResult({ addedCounts }) {
  const contents = listContents(addedCounts)
  if (contents.length === 0) {
    return (
      <EmptyState icon='check-circle-outline' title='Nothing to add' message='This phone was already up to date.' />
    )
  }
  return (
    <EmptyState icon='check-circle-outline' title='Backup restored' message='Added to this phone:'>
      <IconList items={contents} />
    </EmptyState>
  )
}
