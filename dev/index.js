import './preview.css'

import { registerRootComponent } from 'expo'
import { Platform } from 'react-native'

import App from '../App'
import { createDeviceServices } from '../app/services/deviceServices'
import { API_URL } from './addresses'
import { createFakeBilling } from './fakeBilling'
import DevMenuButton from './menu/DevMenuButton'
import * as browserStandIns from './standIns'

const services = {
  ...createDeviceServices(),
  ...(Platform.OS === 'web' && browserStandIns),
  apiUrl: API_URL,
  createBilling: createFakeBilling,
}

registerRootComponent(() => (
  <App services={services}>
    <DevMenuButton />
  </App>
))
