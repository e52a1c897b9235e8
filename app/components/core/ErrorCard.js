import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

import { describeError } from '../../lib/errors'
import AlertCard from './AlertCard'
import Button from './Button'

export default function ErrorCard({ error, onRetry, children }) {
  // Unlike a browser, VoiceOver announces nothing for the alert role or a live region.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(describeError(error))
  }, [error])

  return (
    <AlertCard icon='alert-circle-outline' title={describeError(error)}>
      {children}
      {onRetry && <Button variant='raised' icon='refresh' label='Retry' onPress={onRetry} />}
    </AlertCard>
  )
}
