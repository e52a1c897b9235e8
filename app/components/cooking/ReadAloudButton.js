import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { AccessibilityInfo } from 'react-native'

import { useServices } from '../../context/ServicesContext'
import IconButton from '../core/IconButton'

/** While it is on, each new `text` is spoken. While it is off, only a screen reader announces it. */
export default function ReadAloudButton({ text, style }) {
  const { errorReporter, speech } = useServices()
  const isFocused = useIsFocused()
  const [isOn, setIsOn] = useState(false)

  useEffect(() => {
    if (!isFocused) return undefined
    if (!isOn) return void AccessibilityInfo.announceForAccessibility(text)
    speech.speakText(text)
    return () => void speech.stopSpeaking().catch(errorReporter.reportError)
  }, [speech, errorReporter, isFocused, isOn, text])

  return (
    <IconButton
      role='switch'
      aria-checked={isOn}
      icon={isOn ? 'volume-high' : 'volume-off'}
      label='Read steps aloud'
      color={isOn ? 'accent' : 'text'}
      iconSize={28}
      onPress={() => setIsOn(!isOn)}
      style={style}
    />
  )
}
