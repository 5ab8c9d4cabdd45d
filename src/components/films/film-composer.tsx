import { useLingui } from "@lingui/react/macro";
import IconMovie from "@tabler/icons-react-native/IconMovie";
import { Redirect, Stack } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { getErrorCode } from "@/core/app-error";
import { isFilmErrorCode } from "@/core/films/film";
import {
  FILM_LENGTHS_SEC,
  type FilmFlight,
  type FilmLengthSec,
} from "@/core/films/timeline/film-input";
import { useFilmRender } from "@/hooks/use-film-render";
import { useLoadedFilm } from "@/hooks/use-loaded-film";
import { useUnits } from "@/hooks/use-settings";
import { getErrorMessage } from "@/lib/error-messages";
import { describeFilmFailure, formatFilmTitle } from "@/utils/film-text";

import { AircraftOptions } from "./aircraft-options";
import { FilmPreview } from "./film-preview";
import { PhotoOptions } from "./photo-options";
import { RenderProgressCard } from "./render-progress-card";

function RenderFailure({ error }: { error: Error }): ReactNode {
  const code = getErrorCode(error);
  if (isFilmErrorCode(code)) return <Notice isError {...describeFilmFailure(code)} />;
  return <Notice isError message={getErrorMessage(error)} />;
}

interface FilmComposerProps {
  flights: readonly FilmFlight[];
  initialLengthSec: FilmLengthSec;
}

export function FilmComposer({ flights, initialLengthSec }: FilmComposerProps): ReactNode {
  const { t } = useLingui();
  const [lengthSec, setLengthSec] = useState(initialLengthSec);
  const [includesPhotos, setIncludesPhotos] = useState(true);
  const [selectedLegIndex, setSelectedLegIndex] = useState<number | null>(null);
  const options = { lengthSec, includesPhotos, units: useUnits() };
  const load = useLoadedFilm(flights, options);
  const { start, cancel, progress, error, readyFilmId } = useFilmRender(
    flights.map((flight) => flight.id),
  );

  // Cancel replaces the length control, not Render, so that a double tap cannot end the render.
  const footer = (
    <>
      {error && <RenderFailure error={error} />}
      <View className="flex-row flex-wrap gap-3">
        {progress ? (
          <Button
            label={t`Cancel`}
            variant="secondary"
            className="grow-9 basis-38"
            onPress={cancel}
          />
        ) : (
          <SegmentedControl
            label={t`Length`}
            options={FILM_LENGTHS_SEC.map((seconds) => ({
              value: seconds,
              label: t`${seconds} s`,
            }))}
            value={lengthSec}
            onChange={setLengthSec}
            className="grow-9 basis-38"
          />
        )}
        <Button
          label={t`Render`}
          icon={IconMovie}
          className="grow px-4"
          isLoading={progress !== null}
          onPress={() => start(options)}
        />
      </View>
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      {/* A full-screen back swipe would take over the scrubber's drag. */}
      <Stack.Screen
        options={{ title: formatFilmTitle(flights), fullScreenGestureEnabled: false }}
      />
      {readyFilmId && <Redirect href={`/films/${readyFilmId}`} />}
      <View className="-mt-3 gap-4">
        <FilmPreview
          {...load}
          selectedLegIndex={selectedLegIndex}
          isSuspended={progress !== null}
        />
        {progress ? (
          <RenderProgressCard {...progress} />
        ) : (
          <View className="gap-3">
            <AircraftOptions
              flights={flights}
              selectedIndex={selectedLegIndex ?? 0}
              onSelect={setSelectedLegIndex}
            />
            <PhotoOptions
              flights={flights}
              options={options}
              skippedPhotoIds={load.film?.skippedPhotoIds ?? []}
              onChange={setIncludesPhotos}
            />
          </View>
        )}
      </View>
    </ScrollScreen>
  );
}
