import { registerRootComponent } from 'expo'

import App from './App'
import { createDeviceServices } from './app/services/deviceServices'

const services = createDeviceServices()

registerRootComponent(() => <App services={services} />)
