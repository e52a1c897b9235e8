import { act, render, screen, within } from '@testing-library/react-native'

import ToastHost from './ToastHost'
import { showToast } from './toasts'

jest.mock('react-native-keyboard-controller', () => ({ KeyboardStickyView: 'KeyboardStickyView' }))

test('a toast moves with the keyboard', () => {
  jest.useFakeTimers()
  render(<ToastHost />)

  act(() => showToast('Saved'))

  expect(within(screen.UNSAFE_getByType('KeyboardStickyView')).getByText('Saved')).toBeOnTheScreen()
})
