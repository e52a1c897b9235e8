import { View } from 'react-native'

import { sortViolations } from '../../domain/features/rules/ruleOrder'
import { formatRule, summarizeViolation } from '../../domain/features/rules/ruleText'
import Notice from '../core/Notice'
import Text from '../core/Text'
import { getViolationAppearance } from './ruleAppearance'

/** Names the line, the rule and the person of each violation, allergies first. */
export default function ViolationList({ violations }) {
  return sortViolations(violations).map((violation, index) => (
    <View key={index} accessible>
      <Text numberOfLines={3}>{violation.lineText}</Text>
      <Notice {...getViolationAppearance(violation)}>
        {summarizeViolation(violation)} · {formatRule(violation.rule)}
      </Notice>
    </View>
  ))
}
