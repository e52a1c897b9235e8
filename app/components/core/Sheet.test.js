import { render } from '@testing-library/react-native'
import { BackHandler } from 'react-native'

import Sheet from './Sheet'

test('Android back closes the sheet and does not reach the screen beneath', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener')
  const onClose = jest.fn()
  render(<Sheet title='Variants' onClose={onClose} />)
  const [, handleBackPress] = addEventListener.mock.lastCall

  const isHandled = handleBackPress()

  expect(onClose).toHaveBeenCalledWith()
  expect(isHandled).toBe(true)
})
