import { render, screen, userEvent } from '@testing-library/react-native'
import { openURL } from 'expo-linking'

import { ServicesContext } from '../../context/ServicesContext'
import LegalLinks from './LegalLinks'

jest.mock('expo-linking', () => ({ openURL: jest.fn() }))

beforeEach(() => {
  render(
    <ServicesContext value={{ privacyUrl: 'https://example.com/privacy', termsUrl: '' }}>
      <LegalLinks />
    </ServicesContext>,
  )
})

test('a link opens its configured URL', async () => {
  await userEvent.press(screen.getByRole('link', { name: 'Privacy policy' }))

  expect(openURL).toHaveBeenCalledWith('https://example.com/privacy')
})

test('a link without a URL is hidden', () => {
  expect(screen.queryByRole('link', { name: 'Terms of use' })).toBeNull()
})
