export const lightPalette = {
  colors: {
    background: '#fafaf7',
    surface: '#efede3',
    raised: '#ffffff',
    text: '#292521',
    textMuted: '#706b57',
    /** For text on `text`, `accent`, `error` and the register colours. */
    textInverse: '#ffffff',
    accent: '#b34b29',
    /** Has too little contrast for text on `background`. For decoration, and for links on `text`. */
    accentInverse: '#d97757',
    error: '#cb2f26',
    errorSurface: '#fdf0ee',
    divider: '#dcd8c8',
    backdrop: '#29252166',
    /** Shows through the transparent pixels of a photo. */
    photoMatte: '#ffffff',
    transparent: 'transparent',
  },
  registerColors: {
    weeknight: '#4f6b3a',
    sunday_supper: '#8a5a1f',
    backyard_fire: '#a8381f',
    diner: '#1f6b73',
    bistro: '#7a2f45',
    chefs_table: '#34384f',
  },
  shadows: { floating: '0 2px 10px rgba(41, 37, 33, 0.22)' },
}

export const darkPalette = {
  colors: {
    background: '#1c1a17',
    surface: '#2a2723',
    raised: '#38342e',
    text: '#f3f0e7',
    textMuted: '#b5ae9a',
    textInverse: '#1c1a17',
    accent: '#ec9472',
    accentInverse: '#a84424',
    error: '#ff8f85',
    errorSurface: '#3a211e',
    divider: '#48433a',
    backdrop: '#00000099',
    photoMatte: '#ffffff',
    transparent: 'transparent',
  },
  registerColors: {
    weeknight: '#a0c284',
    sunday_supper: '#deb06e',
    backyard_fire: '#f59a80',
    diner: '#72c3cc',
    bistro: '#e59db2',
    chefs_table: '#b0b6de',
  },
  shadows: { floating: '0 2px 10px rgba(0, 0, 0, 0.5)' },
}

export const fonts = {
  title: 'EBGaramond_500Medium',
  regular: 'AtkinsonHyperlegible_400Regular',
  bold: 'AtkinsonHyperlegible_700Bold',
}

export const typography = {
  display: { fontFamily: fonts.title, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fonts.title, fontSize: 25, lineHeight: 32 },
  heading: { fontFamily: fonts.title, fontSize: 22, lineHeight: 28 },
  step: { fontFamily: fonts.regular, fontSize: 28, lineHeight: 38 },
  longStep: { fontFamily: fonts.regular, fontSize: 22, lineHeight: 30 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }

export const radii = { button: 5, thumbnail: 8, surface: 12, pill: 999 }

export const sizes = {
  touchTarget: 44,
  control: 48,
  cookTouchTarget: 64,
  header: 56,
  tabBar: 64,
  thumbnail: 52,
  icon: 22,
}

export const breakpoints = { wide: 700, short: 500 }

/** The widest that a floating element (sheet, toast, tab bar), one column of text and several columns may grow. */
export const maxWidths = { floating: 560, readable: 720, columns: 1100 }

export const durations = { fade: 250 }

/** The limit for text in bars of fixed width or height. */
export const MAX_BAR_FONT_SCALE = 1.3

/** Any larger, `display` text breaks inside words on a small phone. All other text follows the system size. */
export const MAX_DISPLAY_FONT_SCALE = 1.4
