import { FlashList } from '@shopify/flash-list'

// FlashList would otherwise keep a new first row out of view, above the old one.
const SCROLL_ANCHORING = { disabled: true }
// How far beyond the screen rows are rendered, in points.
const DRAW_DISTANCE = 250
// By default the first screen is filled two rows at a time, with a layout pass after each batch.
const OVERRIDE_PROPS = { initialDrawBatchSize: 16 }

/** A FlashList beneath a text field. */
export default function RecyclingList(listProps) {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      overrideProps={OVERRIDE_PROPS}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      {...listProps}
    />
  )
}
