import { useLingui } from "@lingui/react/macro";
import IconPlayerPauseFilled from "@tabler/icons-react-native/IconPlayerPauseFilled";
import IconPlayerPlayFilled from "@tabler/icons-react-native/IconPlayerPlayFilled";
import type { ReactNode } from "react";

import { GlassButton } from "@/components/ui/glass-button";
import type { Playback } from "@/hooks/use-film-playback";

export function PlayButton({ playback }: { playback: Playback }): ReactNode {
  const { t } = useLingui();
  const { isPaused, togglePaused } = playback;
  return (
    <GlassButton
      icon={isPaused ? IconPlayerPlayFilled : IconPlayerPauseFilled}
      label={isPaused ? t`Play` : t`Pause`}
      onPress={togglePaused}
    />
  );
}
