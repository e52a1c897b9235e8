import { useEffect } from 'react'

/** The library's own mock never reports that it opens, which Sheet would take for a failed mount. */
export default function BottomSheet({ onAnimate, children }) {
  useEffect(() => void onAnimate(-1, 0), [onAnimate])
  return children
}
