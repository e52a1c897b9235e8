import IconList from '../core/IconList'
import Notice from '../core/Notice'
import Section from '../core/Section'
import Text from '../core/Text'

const STEPS = [
  { icon: 'numeric-1-circle-outline', text: 'In Paprika or Mela, export your recipes in the app’s own format.' },
  { icon: 'numeric-2-circle-outline', text: 'Save the file to this phone or your cloud drive.' },
  { icon: 'numeric-3-circle-outline', text: 'Choose it here. Its name ends in .paprikarecipes or .melarecipes.' },
]

export default function ArchiveInstructions() {
  return (
    <Section title='Bring your whole collection'>
      <Text>Each recipe keeps its main photo, notes and source link, and its categories become tags.</Text>
      <IconList items={STEPS} />
      <Notice>Recipes that you already have are skipped. A file with a single recipe works too.</Notice>
    </Section>
  )
}
