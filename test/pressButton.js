import { screen, userEvent } from '@testing-library/react-native'

/** Waits for the button called `name`, and presses it. */
export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }))
}
