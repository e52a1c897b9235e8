import './preview.css'

import { registerRootComponent } from 'expo'
import { Platform } from 'react-native'

import App from '../App'
import { createDeviceServices } from '../app/services/deviceServices'
import { API_URL } from './addresses'
import { createFakeBilling } from './fakeBilling'
import DevMenuButton from './menu/DevMenuButton'
import * as browserStandIns from './standIns'

const deviceServices = createDeviceServices()

function reportError(error) {
  console.warn(error, error.cause ?? '')
  deviceServices.errorReporter.reportError(error)
}

const services = {
  ...deviceServices,
  ...(Platform.OS === 'web' && browserStandIns),
  apiUrl: API_URL,
  createBilling: createFakeBilling,
  errorReporter: { reportError },
  privacyUrl: 'https://saltbox.example/privacy',
  termsUrl: 'https://saltbox.example/terms',
}

registerRootComponent(() => (
  <App services={services}>
    <DevMenuButton />
  </App>
))
