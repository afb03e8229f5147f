import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { FONTS } from './tokens';

export const FONT_FILES = {
  ...MaterialCommunityIcons.font,
  [FONTS.medium]: Manrope_500Medium,
  [FONTS.semibold]: Manrope_600SemiBold,
  [FONTS.bold]: Manrope_700Bold,
};
