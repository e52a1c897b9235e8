import { StyleSheet } from 'react-native'

import { useSheet } from '../../context/SheetContext'
import { useAction } from '../../hooks/core/useAction'
import { useSignInGate } from '../../hooks/gates/useSignInGate'
import { radii, sizes, spacing } from '../../style/tokens'
import Icon from '../core/Icon'
import Text from '../core/Text'
import Touchable from '../core/Touchable'
import ReportSheet from './ReportSheet'

/** `getReplyText()` returns the reply with its cards as plain text. */
export default function ReportButton({ getReplyText }) {
  const openSheet = useSheet()
  const passSignInGate = useSignInGate()

  async function openReportSheet() {
    if (!(await passSignInGate())) return
    if ((await openSheet(ReportSheet, { replyText: getReplyText() })) === 'refused') await openReportSheet()
  }
  const reportReply = useAction(openReportSheet)

  return (
    <Touchable aria-label='Report this reply' onPress={reportReply.run} style={styles.button}>
      <Icon name='flag-outline' size={16} />
      <Text variant='caption' color='textMuted'>
        Report
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.button,
  },
})
