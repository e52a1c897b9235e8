export const FROM_RIGHT = { animation: 'slide_from_right' }

// A native modal presentation would cover the sheets and toasts on iOS, so editors are ordinary screens that slide up.
export const FROM_BOTTOM = { animation: 'slide_from_bottom' }
