import notoSansBold from '../../generated/fonts/NotoSansSC-Bold.ttf';
import notoSansRegular from '../../generated/fonts/NotoSansSC-Regular.ttf';
import nunitoExtraBold from '../../generated/fonts/Nunito-ExtraBold.ttf';
import nunitoSemiBold from '../../generated/fonts/Nunito-SemiBold.ttf';
import zenMaruMedium from '../../generated/fonts/ZenMaruGothic-Medium.ttf';
import { FONT_FAMILY } from './typography';

/** The argument for expo-font's `useFonts`. */
export const FONT_SOURCES = {
  [FONT_FAMILY.japanese]: zenMaruMedium,
  [FONT_FAMILY.chinese.regular]: notoSansRegular,
  [FONT_FAMILY.chinese.bold]: notoSansBold,
  [FONT_FAMILY.latin.regular]: nunitoSemiBold,
  [FONT_FAMILY.latin.bold]: nunitoExtraBold,
};
