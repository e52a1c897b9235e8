import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import saltBoxImage from '../../assets/splash.png'
import Button from '../components/core/Button'
import Footer from '../components/core/Footer'
import Icon from '../components/core/Icon'
import ListRow from '../components/core/ListRow'
import Logo from '../components/core/Logo'
import ScrollBody from '../components/core/ScrollBody'
import Section from '../components/core/Section'
import Text from '../components/core/Text'
import LibraryTransferRows from '../components/import/LibraryTransferRows'
import UnitsToggle from '../components/recipe/UnitsToggle'
import RuleList from '../components/rules/RuleList'
import { useStores } from '../context/StoresContext'
import { useAction } from '../hooks/core/useAction'
import { spacing } from '../style/tokens'
import { useBreakpoints } from '../style/useBreakpoints'

/** `onChooseRoute` gets the name of the route to open over the Library, or null. */
export default function OnboardingScreen({ onChooseRoute }) {
  const { settingsStore } = useStores()
  const { isShort } = useBreakpoints()
  const finish = useAction(routeName => {
    onChooseRoute(routeName)
    // Storing the default units keeps them when the phone's region changes.
    return settingsStore.updateSettings({ units: settingsStore.units, isOnboarded: true })
  })

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollBody>
        <View style={styles.introduction}>
          {!isShort && <Image source={saltBoxImage} accessibilityLabel='' style={styles.image} />}
          <Logo variant='display' />
          <Text color='textMuted' style={styles.tagline}>
            Keep your recipes, get the amounts right, and never forget an allergy.
          </Text>
        </View>
        <Section title='How do you measure?'>
          <UnitsToggle />
        </Section>
        <Section title='Any allergies or diets?'>
          <Text color='textMuted'>Optional. You can add them later in Preferences.</Text>
          <RuleList />
        </Section>
        <Section title='Already have recipes?'>
          <ListRow
            icon='link-variant'
            title='Import a recipe'
            description='From a link, text or a photo'
            trailing={<Icon name='chevron-right' />}
            onPress={() => finish.run('Import')}
          />
          <LibraryTransferRows onSelect={finish.run} />
        </Section>
      </ScrollBody>
      <Footer>
        <Button label='Get started' onPress={() => finish.run(null)} />
      </Footer>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  image: { width: 112, height: 112 },
  tagline: { textAlign: 'center', paddingHorizontal: spacing.xl },
})
