import { createContext, use } from 'react'

export const StoresContext = createContext(null)

/** @returns {import('../store/AppStores').AppStores} */
export function useStores() {
  return use(StoresContext)
}
