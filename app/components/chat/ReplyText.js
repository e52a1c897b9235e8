import { useMemo } from 'react'
import { View } from 'react-native'
import { Renderer, useMarkdown } from 'react-native-marked'

import { fonts, typography } from '../../style/tokens'
import { useTheme } from '../../style/useTheme'

// Two of these would pair up as Markdown and vanish, so that "2~3 min, then 4~5 min" read as 23 and 45 minutes.
const MARKER_BETWEEN_DIGITS = /(\d)([~*])(?=\d)/g

/** A model can be led to put a household's data in a URL, so an image is never fetched and a link is plain text. */
class ReplyRenderer extends Renderer {
  constructor(textStyle) {
    super()
    this.textStyle = textStyle
  }

  link(children) {
    return this.text(children, this.textStyle)
  }

  image(uri, altText) {
    return this.text(altText, this.textStyle)
  }

  linkImage(href, imageUrl, altText) {
    return this.text(altText, this.textStyle)
  }

  /** Groups the items, so that the bubble's gap does not separate them. */
  list(...args) {
    return <View key={this.getKey()}>{super.list(...args)}</View>
  }
}

/** Renders the Markdown of a reply as a list of blocks. */
export default function ReplyText({ text }) {
  const { colors, isDark } = useTheme()
  const styles = useMemo(() => createMarkdownStyles(colors), [colors])
  const renderer = useMemo(() => new ReplyRenderer(styles.text), [styles])
  const escapedText = text.replace(MARKER_BETWEEN_DIGITS, '$1\\$2')
  return useMarkdown(escapedText, { renderer, styles, colorScheme: isDark ? 'dark' : 'light' })
}

function createMarkdownStyles(colors) {
  // Each weight is its own font family. Android falls back to the system font if a weight or slant is also set.
  const regularStyle = { ...typography.body, color: colors.text, fontWeight: 'normal', fontStyle: 'normal' }
  const boldStyle = { ...regularStyle, fontFamily: fonts.bold }
  const headingStyle = { ...boldStyle, marginVertical: 0, paddingBottom: 0, borderBottomWidth: 0 }
  return {
    paragraph: { paddingVertical: 0 },
    strong: boldStyle,
    ...Object.fromEntries(['text', 'li', 'em', 'link', 'codespan', 'strikethrough'].map(name => [name, regularStyle])),
    ...Object.fromEntries(['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map(name => [name, headingStyle])),
  }
}
