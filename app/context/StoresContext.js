import { createContext, use } from 'react'

export const StoresContext = createContext(null)

/** @returns {import('../store/openStores').Stores} */
export function useStores() {
  return use(StoresContext)
}
