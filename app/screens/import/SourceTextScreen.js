import { FlashList } from '@shopify/flash-list'
import { StyleSheet } from 'react-native'

import Screen from '../../components/core/Screen'
import Text from '../../components/core/Text'
import SourceLink from '../../components/recipe/SourceLink'
import { parseSharedText } from '../../domain/features/import/parseSharedText'
import { spacing } from '../../style/tokens'

// At most 40 lines, since iOS leaves a very tall text view blank.
const PARAGRAPH = /(?:.+(?:\r\n?|\n)?){1,40}/g

function splitParagraphs(text) {
  return Array.from(text.matchAll(PARAGRAPH), ([paragraph]) => paragraph.trim()).filter(Boolean)
}

function renderParagraph({ item }) {
  return (
    <Text selectable style={styles.paragraph}>
      {item}
    </Text>
  )
}

export default function SourceTextScreen({ route }) {
  const { text, sourceUrl = '' } = route.params
  const { url } = parseSharedText(sourceUrl)

  return (
    <Screen title='Original text'>
      <FlashList
        data={splitParagraphs(text)}
        renderItem={renderParagraph}
        ListHeaderComponent={url && <SourceLink url={url} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  paragraph: { marginTop: spacing.md },
})
