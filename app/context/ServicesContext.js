import { createContext, use } from 'react'

export const ServicesContext = createContext(null)

/** @returns {ReturnType<typeof import('../services/deviceServices').createDeviceServices>} */
export function useServices() {
  return use(ServicesContext)
}
