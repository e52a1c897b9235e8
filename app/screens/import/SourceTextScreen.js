import Screen from '../../components/core/Screen'
import Text from '../../components/core/Text'
import ReadableList from '../../components/library/ReadableList'
import SourceLink from '../../components/recipe/SourceLink'
import { parseSharedText } from '../../domain/features/import/parseSharedText'

// At most 40 lines, since iOS leaves a very tall text view blank.
const PARAGRAPH = /(?:.+(?:\r\n?|\n)?){1,40}/g

function splitParagraphs(text) {
  return Array.from(text.matchAll(PARAGRAPH), ([paragraph]) => paragraph.trim()).filter(Boolean)
}

function renderParagraph({ item }) {
  return <Text selectable>{item}</Text>
}

export default function SourceTextScreen({ route }) {
  const { text, sourceUrl = '' } = route.params
  const { url } = parseSharedText(sourceUrl)

  return (
    <Screen title='Original text'>
      <ReadableList
        data={splitParagraphs(text)}
        renderItem={renderParagraph}
        ListHeaderComponent={url && <SourceLink url={url} />}
      />
    </Screen>
  )
}
