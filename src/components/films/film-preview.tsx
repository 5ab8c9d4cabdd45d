import { useLingui } from "@lingui/react/macro";
import IconCamera from "@tabler/icons-react-native/IconCamera";
import IconMovieOff from "@tabler/icons-react-native/IconMovieOff";
import { LinearGradient } from "expo-linear-gradient";
import { useRef, type ReactNode } from "react";
import { ActivityIndicator, useWindowDimensions, View } from "react-native";

import { Card } from "@/components/ui/card";
import { GlassButton } from "@/components/ui/glass-button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { shareFilmFrame } from "@/core/films/share-film";
import { FILM_HEIGHT_PX, FILM_WIDTH_PX } from "@/core/films/timeline/film-input";
import { useAction } from "@/hooks/use-action";
import type { FilmLoad } from "@/hooks/use-loaded-film";
import { usePreviewPlayback, type PreviewOptions } from "@/hooks/use-preview-playback";
import { useServices } from "@/hooks/use-services";
import { COLORS } from "@/lib/colors";
import type { LoadedFilm } from "@/render/film/load-film";
import { formatFilmTitle } from "@/utils/film-text";

import { FilmCanvas } from "./film-canvas";
import { PlayButton } from "./play-button";
import { Scrubber } from "./scrubber";

const HEIGHT_FRACTION = 0.485;
/** The screen margin, a button and a gap, on each side of the picture. */
const SIDE_WIDTH = 16 + 44 + 12;
/** About the preview's own pixels: a larger capture would only be upscaled. */
const CAPTURE_SIZE = { width: 720, height: 1280 };

const SCRIM_STYLE = {
  position: "absolute",
  left: 0,
  right: 0,
  bottom: 0,
  flexDirection: "row",
  paddingLeft: 16,
  paddingRight: 12,
} as const;

interface PreviewSize {
  width: number;
  height: number;
}

function usePreviewSize(): PreviewSize {
  const screen = useWindowDimensions();
  const aspectRatio = FILM_WIDTH_PX / FILM_HEIGHT_PX;
  const maxWidth = screen.width - 2 * SIDE_WIDTH;
  const width = Math.round(Math.min(maxWidth, screen.height * HEIGHT_FRACTION * aspectRatio));
  return { width, height: Math.floor(width / aspectRatio) };
}

interface LivePreviewProps extends PreviewOptions {
  film: LoadedFilm;
  size: PreviewSize;
}

function LivePreview({ film, size, isSuspended, selectedLegIndex }: LivePreviewProps): ReactNode {
  const { t } = useLingui();
  const services = useServices();
  const frameRef = useRef<View>(null);
  const flights = film.timeline.legs.map((leg) => leg.flight);
  const title = formatFilmTitle(flights);
  const shareFrame = useAction(async () =>
    shareFilmFrame(services, await services.captureView(frameRef, CAPTURE_SIZE), flights),
  );
  const playback = usePreviewPlayback(film.timeline, {
    isSuspended: isSuspended || shareFrame.isPending,
    selectedLegIndex,
  });

  return (
    <View className="flex-row items-end justify-center gap-3">
      {!isSuspended && <PlayButton playback={playback} />}
      <Card className="bg-black">
        <View
          ref={frameRef}
          collapsable={false}
          accessible
          role="img"
          aria-label={t`Preview of the film: ${title}`}
        >
          <FilmCanvas film={film} timeSec={playback.timeSec} {...size} />
        </View>
        {!isSuspended && (
          <LinearGradient colors={["#00000000", "#000000b3"]} style={SCRIM_STYLE}>
            <Scrubber playback={playback} />
          </LinearGradient>
        )}
      </Card>
      {!isSuspended && (
        <GlassButton icon={IconCamera} label={t`Share this frame`} onPress={shareFrame.run} />
      )}
    </View>
  );
}

export function FilmPreview({ film, hasFailed, ...options }: FilmLoad & PreviewOptions): ReactNode {
  const { t } = useLingui();
  const size = usePreviewSize();
  if (film) return <LivePreview film={film} size={size} {...options} />;
  return (
    <Card className="self-center">
      <View className="items-center justify-center gap-3 p-4" style={size}>
        {hasFailed ? (
          <Icon icon={IconMovieOff} size={28} color="muted" />
        ) : (
          <ActivityIndicator color={COLORS.muted} />
        )}
        <Text variant="footnote" className="text-center">
          {hasFailed
            ? t`The preview couldn’t load. You can still try to render.`
            : t`Preparing the preview…`}
        </Text>
      </View>
    </Card>
  );
}
