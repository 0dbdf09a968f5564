import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import ioniconsFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import sevenSegmentFont from 'dseg/fonts/DSEG7-Classic/DSEG7Classic-Bold.ttf';
import { fontFamilies } from './typography';

export const fontAssets = {
  [fontFamilies.regular]: Barlow_400Regular,
  [fontFamilies.semiBold]: Barlow_600SemiBold,
  [fontFamilies.bold]: Barlow_700Bold,
  [fontFamilies.figures]: BarlowCondensed_600SemiBold,
  [fontFamilies.sevenSegment]: sevenSegmentFont,
  Ionicons: ioniconsFont,
};
