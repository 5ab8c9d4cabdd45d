import dmSansRegular from "@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf";
import dmSansMedium from "@expo-google-fonts/dm-sans/500Medium/DMSans_500Medium.ttf";
import dmSansSemiBold from "@expo-google-fonts/dm-sans/600SemiBold/DMSans_600SemiBold.ttf";
import dmSerifDisplay from "@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf";
import geistMonoRegular from "@expo-google-fonts/geist-mono/400Regular/GeistMono_400Regular.ttf";
import geistMonoMedium from "@expo-google-fonts/geist-mono/500Medium/GeistMono_500Medium.ttf";

/** Font files by the family names that global.css uses. */
export const FONT_FILES = {
  "DMSans-Regular": dmSansRegular,
  "DMSans-Medium": dmSansMedium,
  "DMSans-SemiBold": dmSansSemiBold,
  "DMSerifDisplay-Regular": dmSerifDisplay,
  "GeistMono-Regular": geistMonoRegular,
  "GeistMono-Medium": geistMonoMedium,
};
