import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { FontSource } from 'expo-font';

/** Imported by subpath, because each package's index bundles all of its font files. */
export const FONT_SOURCES: Record<string, FontSource> = {
  IBMPlexMono_500Medium,
  IBMPlexSans_400Regular,
  IBMPlexSans_600SemiBold,
  ...MaterialCommunityIcons.font,
};
