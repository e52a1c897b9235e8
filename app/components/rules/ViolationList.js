import { View } from 'react-native'

import { formatRule, summarizeViolation } from '../../domain/features/rules/ruleText'
import Text from '../core/Text'

/** Names the line, the rule and the household member of each violation. */
export default function ViolationList({ violations }) {
  return violations.map((violation, index) => (
    <View key={index} accessible>
      <Text numberOfLines={3}>{violation.lineText}</Text>
      <Text variant='caption' color={violation.severity === 'contains' ? 'error' : 'textMuted'}>
        {summarizeViolation(violation)} · {formatRule(violation.rule)}
      </Text>
    </View>
  ))
}
