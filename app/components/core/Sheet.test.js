import { act, render } from '@testing-library/react-native'
import { BackHandler } from 'react-native'

import Sheet from './Sheet'

const mockHandleMount = jest.fn()

jest.mock('../../../test/fakes/BottomSheet', () => ({
  __esModule: true,
  default: function BottomSheet({ onAnimate }) {
    require('react').useEffect(() => void mockHandleMount(onAnimate), [onAnimate])
    return null
  },
}))

test('a sheet that never starts to open is mounted again, until it does', () => {
  jest.useFakeTimers()
  mockHandleMount.mockImplementation(onAnimate => onAnimate(-1, 0)).mockImplementationOnce(() => {})
  render(<Sheet title='Variants' onClose={() => {}} />)

  act(() => jest.advanceTimersByTime(1000))
  act(() => jest.advanceTimersByTime(60_000))

  expect(mockHandleMount).toHaveBeenCalledTimes(2)
})

test('Android back closes the sheet and does not reach the screen beneath', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener')
  const onClose = jest.fn()
  render(<Sheet title='Variants' onClose={onClose} />)
  const [, handleBackPress] = addEventListener.mock.lastCall

  const isHandled = handleBackPress()

  expect(onClose).toHaveBeenCalledWith()
  expect(isHandled).toBe(true)
})
