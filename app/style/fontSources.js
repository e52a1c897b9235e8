import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular'
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold'
import { EBGaramond_500Medium } from '@expo-google-fonts/eb-garamond/500Medium'
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'

import { fonts } from './tokens'

export const FONT_SOURCES = {
  [fonts.title]: EBGaramond_500Medium,
  [fonts.regular]: AtkinsonHyperlegible_400Regular,
  [fonts.bold]: AtkinsonHyperlegible_700Bold,
  MaterialDesignIcons,
}
