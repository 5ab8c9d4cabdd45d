import { useLingui } from "@lingui/react/macro";
import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { router, usePathname } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/ui/icon";
import { PressableArea } from "@/components/ui/pressable-area";
import { Text } from "@/components/ui/text";
import { getAirportCode } from "@/core/airports/airport";
import type { Recording } from "@/core/recording/read-recordings";
import { useFlight } from "@/hooks/use-flights";
import {
  useActiveRecording,
  useHasFailedWrite,
  useBlockingProblem,
  useRecordingClock,
} from "@/hooks/use-recording";
import { formatElapsedTime } from "@/utils/recording-text";

function Banner({ recording, onPress }: { recording: Recording; onPress: () => void }): ReactNode {
  const { t } = useLingui();
  const { bottom } = useSafeAreaInsets();
  const now = useRecordingClock();
  const flight = useFlight(recording.flightId);
  const problem = useBlockingProblem();
  const hasFailedWrite = useHasFailedWrite(recording.id);
  if (!flight) return null;

  const isInterrupted = hasFailedWrite || problem !== null;
  const from = getAirportCode(flight.departureAirport);
  const to = getAirportCode(flight.arrivalAirport);
  const title = isInterrupted ? t`Recording interrupted` : t`Recording ${from} to ${to}`;
  return (
    <View className="border-t border-border bg-card" style={{ paddingBottom: bottom }}>
      <PressableArea
        aria-label={title}
        onPress={onPress}
        className="min-h-13 flex-row items-center gap-2.5 px-4"
      >
        {isInterrupted ? (
          <Icon icon={IconAlertTriangle} size={18} color="destructive" />
        ) : (
          <View className="size-2.5 rounded-full bg-destructive" />
        )}
        <Text className="flex-1 font-sans-medium" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
        <Text variant="mono" className="text-[15px] text-muted" maxFontSizeMultiplier={1.2}>
          {formatElapsedTime(recording, now)}
        </Text>
        <Icon icon={IconChevronRight} size={18} color="muted" />
      </PressableArea>
    </View>
  );
}

/** A bar beneath every other screen that leads back to the running recording. */
export function RecordingBanner(): ReactNode {
  const recording = useActiveRecording();
  const pathname = usePathname();
  // Footers rise by the keyboard's height, which assumes that they start at the screen's edge.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (!recording || isKeyboardVisible || pathname.endsWith("/record")) return null;
  return (
    <Banner
      recording={recording}
      onPress={() => router.navigate(`/flights/${recording.flightId}/record`)}
    />
  );
}
