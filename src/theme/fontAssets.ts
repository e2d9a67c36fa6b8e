import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

import interRegular from '../../generated/inter-regular.ttf';
import { FONT_FAMILY } from './typography';

export const FONT_ASSETS = {
  // Without contextual alternates, so that an answer such as "3x4" is drawn as typed.
  [FONT_FAMILY.regular]: interRegular,
  [FONT_FAMILY.medium]: Inter_500Medium,
  [FONT_FAMILY.semibold]: Inter_600SemiBold,
  [FONT_FAMILY.bold]: Inter_700Bold,
};
