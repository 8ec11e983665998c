// Importing each weight by its own path keeps the other weights out of the bundle.
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import { GeistMono_500Medium } from '@expo-google-fonts/geist-mono/500Medium';
import type { FontSource } from 'expo-font';

import { fonts } from './tokens';

export const fontAssets: Record<string, FontSource> = {
  [fonts.regular]: Geist_400Regular,
  [fonts.medium]: Geist_500Medium,
  [fonts.semiBold]: Geist_600SemiBold,
  [fonts.bold]: Geist_700Bold,
  [fonts.mono]: GeistMono_500Medium,
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};
