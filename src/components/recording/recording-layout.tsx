import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GlobeScreen } from "@/components/navigation/globe-screen";
import type { Flight } from "@/core/flights/flight";
import type { Recording } from "@/core/recording/read-recordings";
import { formatCityPair } from "@/utils/flight-text";

import { RecordingGlobe } from "./recording-globe";

/** Below this height the globe gives way, so that the timer and figures need no scrolling. */
const COMPACT_HEIGHT = 700;

interface RecordingLayoutProps {
  flight: Flight;
  /** The running recording of `flight`. */
  recording?: Recording;
  /** Buttons pinned above the home indicator. */
  footer: ReactNode;
  children: ReactNode;
}

export function RecordingLayout(props: RecordingLayoutProps): ReactNode {
  const { flight, recording = null, footer, children } = props;
  const { bottom } = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  return (
    <View className="flex-1">
      <GlobeScreen
        title={formatCityPair(flight)}
        globeFraction={isCompact ? 0.34 : 0.42}
        renderGlobe={(insetTop) => (
          <RecordingGlobe flight={flight} recording={recording} insetTop={insetTop} />
        )}
      >
        <View className="gap-4">{children}</View>
      </GlobeScreen>
      <View className="gap-1 px-4 pt-3" style={{ paddingBottom: bottom + 12 }}>
        {footer}
      </View>
    </View>
  );
}
