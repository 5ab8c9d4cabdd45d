import type { ReactNode } from "react";
import { View } from "react-native";

import { GlobeScreen } from "@/components/navigation/globe-screen";
import { ScreenFooter } from "@/components/ui/screen-footer";
import type { Flight } from "@/core/flights/flight";
import type { Recording } from "@/core/recording/read-recordings";
import { formatCityPair } from "@/utils/flight-text";

import { RecordingGlobe } from "./recording-globe";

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

  return (
    <View className="flex-1">
      <GlobeScreen
        title={formatCityPair(flight)}
        globeFraction={0.42}
        renderGlobe={(insetTop) => (
          <RecordingGlobe flight={flight} recording={recording} insetTop={insetTop} />
        )}
      >
        <View className="gap-4">{children}</View>
      </GlobeScreen>
      <ScreenFooter>{footer}</ScreenFooter>
    </View>
  );
}
