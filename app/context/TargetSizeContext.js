import { createContext, use } from 'react'

/** The least size of the controls inside it and in the sheets that they open. Null leaves each its own. */
export const TargetSizeContext = createContext(null)

/** Returns the style that gives a control the size in TargetSizeContext. */
export function useTargetStyle() {
  const size = use(TargetSizeContext)
  return size && { minWidth: size, minHeight: size }
}
