import { render, screen, userEvent } from '@testing-library/react-native'
import { PaperProvider } from 'react-native-paper'

import NavigationRoot from '../app/navigation/NavigationRoot'
import { lightTheme } from '../app/style/themes'

/** Renders the whole app on `stores`, at the Library, with fake timers. Resolves to a userEvent instance. */
export async function renderApp(stores) {
  await stores.settingsStore.updateSettings({ isOnboarded: true })
  jest.useFakeTimers()
  render(
    <PaperProvider theme={lightTheme.paperTheme}>
      <NavigationRoot services={stores.services} stores={stores} />
    </PaperProvider>,
  )
  await screen.findByRole('tab', { name: 'Library' })
  return userEvent.setup()
}
