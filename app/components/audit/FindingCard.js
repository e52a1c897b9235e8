import { View } from 'react-native'

import { isFixable } from '../../domain/features/assistant/buildFix'
import FixButton from '../assistant/FixButton'
import Button from '../core/Button'
import ButtonRow from '../core/ButtonRow'
import Card from '../core/Card'
import Text from '../core/Text'

export default function FindingCard({ draftId, finding, onEdit, onDismiss }) {
  return (
    <Card role='group' aria-label={finding.lineLabel}>
      <View>
        <Text isBold>{finding.lineLabel}</Text>
        <Text color='textMuted'>{finding.message}</Text>
      </View>
      <ButtonRow>
        {isFixable(finding) && <FixButton draftId={draftId} finding={finding} />}
        <Button variant='raised' label='Edit' onPress={onEdit} />
        <Button variant='raised' label='Dismiss' onPress={onDismiss} />
      </ButtonRow>
    </Card>
  )
}
