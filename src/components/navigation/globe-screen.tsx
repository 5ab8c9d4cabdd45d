import { Stack } from "expo-router";
import { useHeaderHeight } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/components/ui/text";
import { useIsCompactHeight } from "@/hooks/use-is-compact-height";
import { COLORS } from "@/lib/colors";
import { TRANSPARENT_HEADER_OPTIONS } from "@/lib/navigation-theme";

import { TopScrim } from "./top-scrim";

const FADE_DISTANCE = 48;
const COMPACT_GLOBE_SCALE = 0.78;

interface GlobeScreenProps {
  /** Appears in the header once the globe has scrolled away. */
  title: string;
  /** The globe's share of the screen height. A short phone gives it less. */
  globeFraction: number;
  renderGlobe: (insetTop: number) => ReactNode;
  children: ReactNode;
}

/** A scrolling screen that starts with a globe under a transparent header. */
export function GlobeScreen({
  title,
  globeFraction,
  renderGlobe,
  children,
}: GlobeScreenProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const globeScale = useIsCompactHeight() ? COMPACT_GLOBE_SCALE : 1;
  const globeHeight = Math.round(useWindowDimensions().height * globeFraction * globeScale);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const fadeEnd = globeHeight - headerHeight;
  const headerStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [fadeEnd - FADE_DISTANCE, fadeEnd], [0, 1], "clamp"),
  }));

  return (
    <View className="flex-1">
      {/* From iOS 26 a back swipe starts anywhere, and would compete with dragging the globe. */}
      <Stack.Screen
        options={{ ...TRANSPARENT_HEADER_OPTIONS, title, fullScreenGestureEnabled: false }}
      />
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingBottom: bottom + 24 }}
      >
        <View style={{ height: globeHeight }}>{renderGlobe(headerHeight)}</View>
        <View className="gap-6 px-4">{children}</View>
      </Animated.ScrollView>
      <TopScrim height={headerHeight} />
      <Animated.View
        aria-hidden
        style={[
          { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
          { height: headerHeight, paddingTop: top, backgroundColor: COLORS.background },
          headerStyle,
        ]}
      >
        <View className="flex-1 items-center justify-center px-18">
          <Text
            variant="headline"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.85}
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
