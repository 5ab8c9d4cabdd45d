import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconPlayerPlayFilled from "@tabler/icons-react-native/IconPlayerPlayFilled";
import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { MediaStrip } from "@/components/photos/media-strip";
import { StoredImage } from "@/components/photos/stored-image";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { PressableArea } from "@/components/ui/pressable-area";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { deleteFilm, isFilmReady, type Film } from "@/core/films/film";
import type { Flight } from "@/core/flights/flight";
import { useAction } from "@/hooks/use-action";
import { useFilms } from "@/hooks/use-films";
import { useServices } from "@/hooks/use-services";
import { describeFilmFailure, formatFilmTime } from "@/utils/film-text";

import { getComposerHref } from "./composer-href";

function FilmTile({ film }: { film: Film }): ReactNode {
  const { t } = useLingui();
  const { lengthSec, flightIds } = film;
  const flightCount = flightIds.length;
  const isJourney = flightCount > 1;
  const label = isJourney
    ? t`Play journey film of ${flightCount} flights, ${lengthSec} seconds`
    : t`Play film, ${lengthSec} seconds`;
  return (
    <PressableArea aria-label={label} onPress={() => router.navigate(`/films/${film.id}`)}>
      <Card className="h-48 w-27">
        <StoredImage path={film.thumbnailUri} />
        <LinearGradient
          colors={["#00000000", "#000000d9"]}
          style={{ position: "absolute", left: 0, right: 0, bottom: 0, padding: 8, paddingTop: 24 }}
        >
          {isJourney && (
            <Text variant="caption" className="text-foreground" maxFontSizeMultiplier={1.3}>
              {plural(flightCount, { one: "# flight", other: "# flights" })}
            </Text>
          )}
          <View className="flex-row items-center gap-1">
            <Icon icon={IconPlayerPlayFilled} size={12} />
            <Text variant="mono" className="text-[12px]" maxFontSizeMultiplier={1.3}>
              {formatFilmTime(lengthSec)}
            </Text>
          </View>
        </LinearGradient>
      </Card>
    </PressableArea>
  );
}

function FailedFilm({ film }: { film: Film }): ReactNode {
  const { t } = useLingui();
  const services = useServices();
  const dismiss = useAction(() => deleteFilm(services, film.id));
  return (
    <Notice isError {...describeFilmFailure(film.errorCode ?? "encoder_failed")}>
      <View className="flex-row gap-2">
        <Button
          label={t`Dismiss`}
          variant="secondary"
          className="min-h-11 flex-1 bg-transparent px-3"
          onPress={dismiss.run}
        />
        <Button
          label={t`Try again`}
          variant="secondary"
          className="min-h-11 flex-1 bg-foreground/10 px-3"
          onPress={() => router.navigate(getComposerHref(film))}
        />
      </View>
    </Notice>
  );
}

export function FilmsSection({ flight }: { flight: Flight }): ReactNode {
  const { t } = useLingui();
  const films = useFilms(flight.id);
  const readyFilms = films.filter(isFilmReady);
  const failedFilms = films.filter((film) => film.state === "failed");
  if (readyFilms.length === 0 && failedFilms.length === 0) return null;
  return (
    <Section title={t`Films`}>
      {failedFilms.map((film) => (
        <FailedFilm key={film.id} film={film} />
      ))}
      {readyFilms.length > 0 && (
        <MediaStrip>
          {readyFilms.map((film) => (
            <FilmTile key={film.id} film={film} />
          ))}
        </MediaStrip>
      )}
    </Section>
  );
}
