import { View } from 'react-native'

import Card from '../core/Card'
import Notice from '../core/Notice'
import Section from '../core/Section'
import Text from '../core/Text'

const FILE_HINTS = {
  Paprika: 'An export that ends in .paprikarecipes',
  Mela: 'An export that ends in .melarecipes',
  Crouton: 'A .crumb file, or a ZIP of them',
  'Recipe Keeper': 'An export as a Recipe Keeper ZIP',
  Mealie: 'A recipe export, not a backup of the server',
  Tandoor: 'An export in the Default format',
  'Nextcloud Cookbook': 'Your Recipes folder, downloaded as a ZIP',
}

export default function ArchiveInstructions() {
  return (
    <Section title='Bring your whole collection'>
      <Text>
        Export your recipes from the other app, then choose the file here or share it to Saltbox. Photos, notes, times
        and ratings come too, and categories become collections.
      </Text>
      <Card>
        {Object.entries(FILE_HINTS).map(([appName, hint]) => (
          <View key={appName} accessible>
            <Text isBold>{appName}</Text>
            <Text variant='caption' color='textMuted'>
              {hint}
            </Text>
          </View>
        ))}
      </Card>
      <Notice>A recipe that you already have isn’t added twice. It only gains what it lacks.</Notice>
    </Section>
  )
}
