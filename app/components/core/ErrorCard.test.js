import { render } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { UserFacingError } from '../../lib/errors'
import ErrorCard from './ErrorCard'

test('the error is announced to a screen reader', () => {
  render(<ErrorCard error={new UserFacingError('That took too long.')} />)

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('That took too long.')
})
