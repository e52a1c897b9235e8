import { configure, fireEvent, render, screen } from '@testing-library/react-native'

import App from '../../App'
import { createTestServices } from '../../test/testServices'

jest.mock('expo-splash-screen')

configure({ asyncUtilTimeout: 20_000 })

let services

beforeEach(async () => {
  services = await createTestServices()
})

async function pressTryAgain() {
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }))
}

describe('after a render error', () => {
  const renderError = new Error('render failed')
  const Overlay = jest.fn()

  beforeEach(() => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation()
    Overlay.mockImplementation(() => {
      throw renderError
    })
    render(
      <App services={services}>
        <Overlay />
      </App>,
    )
    return screen.findByRole('heading', { name: 'Something boiled over' })
  })

  afterEach(() => console.error.mockRestore())

  test('the error is reported', () => {
    expect(services.errorReporter.errors).toEqual([renderError])
  })

  test('Try again shows the app', async () => {
    Overlay.mockImplementation(() => null)

    await pressTryAgain()

    expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen()
  })
})

test('a launch that cannot open the database can be retried', async () => {
  jest.spyOn(services, 'connectDatabase').mockRejectedValueOnce(new Error('database is locked'))
  render(<App services={services} />)

  await pressTryAgain()

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen()
})
