import { openURL } from 'expo-linking'
import { StyleSheet, View } from 'react-native'

import { useServices } from '../../context/ServicesContext'
import { useAction } from '../../hooks/core/useAction'
import Button from './Button'

/** The privacy policy and the terms of use, each if the build has its URL. */
export default function LegalLinks() {
  const { privacyUrl, termsUrl } = useServices()
  const openLink = useAction(openURL)

  function renderLink(label, url) {
    return url ? <Button role='link' variant='text' label={label} onPress={() => openLink.run(url)} /> : null
  }

  return (
    <View style={styles.links}>
      {renderLink('Privacy policy', privacyUrl)}
      {renderLink('Terms of use', termsUrl)}
    </View>
  )
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
})
