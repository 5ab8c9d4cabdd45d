import { useLingui } from "@lingui/react/macro";
import IconDownload from "@tabler/icons-react-native/IconDownload";
import IconMovieOff from "@tabler/icons-react-native/IconMovieOff";
import IconShare2 from "@tabler/icons-react-native/IconShare2";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { LinearGradient } from "expo-linear-gradient";
import { router, Stack } from "expo-router";
import { VideoView, type VideoPlayer } from "expo-video";
import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HeaderIconButton } from "@/components/navigation/header-button";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import type { ReadyFilm } from "@/core/films/film";
import { shareFilm } from "@/core/films/share-film";
import type { Flight } from "@/core/flights/flight";
import { useAction } from "@/hooks/use-action";
import { useDeleteFilm, useSaveFilm } from "@/hooks/use-film-actions";
import { useFilmPlayback } from "@/hooks/use-film-playback";
import { useServices } from "@/hooks/use-services";
import { useUnits } from "@/hooks/use-settings";
import { COLORS } from "@/lib/colors";
import { TRANSPARENT_HEADER_OPTIONS } from "@/lib/navigation-theme";
import { formatFilmTitle, formatFilmTotals } from "@/utils/film-text";

import { getComposerHref } from "./composer-href";
import { getVideoLayout } from "./film-video-layout";
import { PlayButton } from "./play-button";
import { Scrubber } from "./scrubber";

const FADE_COLORS = [COLORS.background, `${COLORS.background}00`] as const;
/** Shares of the film's height that fade into the screen, behind the header and the controls. */
const TOP_FADE_FRACTION = 0.11;
const BOTTOM_FADE_FRACTION = 0.23;
/** At the default text size, until it is measured. */
const INITIAL_CONTROLS_HEIGHT = 104;
const CONTROLS_MARGIN = 12;

interface FilmVideoProps {
  player: VideoPlayer;
  label: string;
  controlsHeight: number;
}

function FilmVideo({ player, label, controlsHeight }: FilmVideoProps): ReactNode {
  const screen = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const { height, marginTop } = getVideoLayout({ ...screen, insetTop: top, controlsHeight });
  const fadeStyle = { position: "absolute", left: 0, right: 0 } as const;
  return (
    <View accessible role="img" aria-label={label} style={{ height, marginTop }}>
      <VideoView
        player={player}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        contentFit="contain"
        style={{ width: screen.width, height }}
      />
      <LinearGradient
        colors={FADE_COLORS}
        style={[fadeStyle, { top: -1, height: height * TOP_FADE_FRACTION }]}
      />
      <LinearGradient
        colors={[FADE_COLORS[1], FADE_COLORS[0]]}
        style={[fadeStyle, { bottom: -1, height: height * BOTTOM_FADE_FRACTION }]}
      />
    </View>
  );
}

export function FilmPlayer({ film, flights }: { film: ReadyFilm; flights: Flight[] }): ReactNode {
  const { t } = useLingui();
  const services = useServices();
  const { bottom } = useSafeAreaInsets();
  const controlsBottom = bottom + CONTROLS_MARGIN;
  const [controlsHeight, setControlsHeight] = useState(INITIAL_CONTROLS_HEIGHT);
  const playback = useFilmPlayback(services.fileStore.getUri(film.localUri), film.lengthSec);
  const save = useSaveFilm(film);
  const share = useAction(() => shareFilm(services, film, flights));
  const deleteFilm = useDeleteFilm(film.id, router.back);
  const title = formatFilmTitle(flights);
  const totals = formatFilmTotals(flights, useUnits());

  return (
    <View className="flex-1">
      <Stack.Screen
        options={{
          ...TRANSPARENT_HEADER_OPTIONS,
          title,
          fullScreenGestureEnabled: false,
          headerRight: () => (
            <HeaderIconButton icon={IconTrash} label={t`Delete`} onPress={deleteFilm} />
          ),
        }}
      />
      {playback.hasFailed ? (
        <EmptyState
          icon={IconMovieOff}
          title={t`This film can’t be played`}
          message={t`Its file is missing or damaged. You can make it again.`}
          className="flex-1"
        >
          <Button label={t`Make it again`} onPress={() => router.replace(getComposerHref(film))} />
        </EmptyState>
      ) : (
        <>
          <FilmVideo
            player={playback.player}
            label={t`Film: ${title}, ${totals}`}
            controlsHeight={controlsHeight + controlsBottom}
          />
          <View
            className="absolute inset-x-4 gap-2"
            style={{ bottom: controlsBottom }}
            onLayout={(event) => setControlsHeight(event.nativeEvent.layout.height)}
          >
            <View className="flex-row items-center gap-4 pr-1">
              <PlayButton playback={playback} />
              <Scrubber playback={playback} />
            </View>
            <View className="flex-row gap-2">
              <Button
                label={t`Share`}
                icon={IconShare2}
                variant="secondary"
                className="grow px-3"
                onPress={share.run}
              />
              <Button
                label={t`Save to Photos`}
                icon={IconDownload}
                className="shrink grow px-3"
                isLoading={save.isPending}
                onPress={save.run}
              />
            </View>
          </View>
        </>
      )}
    </View>
  );
}
