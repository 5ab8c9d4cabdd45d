import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { getComposerHref } from "@/components/films/composer-href";
import { Button } from "@/components/ui/button";
import { ScreenFooter } from "@/components/ui/screen-footer";
import { Text } from "@/components/ui/text";
import { MIN_JOURNEY_FLIGHT_COUNT } from "@/core/films/journey";
import { MAX_FILM_FLIGHT_COUNT } from "@/core/films/timeline/film-input";
import type { Flight } from "@/core/flights/flight";
import { useUnits } from "@/hooks/use-settings";
import { formatFilmTotals } from "@/utils/film-text";

/** The running total, and the way on to the Film composer. */
export function JourneyFooter({ legs }: { legs: readonly Flight[] }): ReactNode {
  const { t } = useLingui();

  const units = useUnits();
  const hasTooFew = legs.length < MIN_JOURNEY_FLIGHT_COUNT;
  const countText = plural(legs.length, { 0: "No flights", one: "# flight", other: "# flights" });
  return (
    <ScreenFooter className="flex-row items-center gap-3">
      <View accessible aria-live="polite" className="flex-1 pl-1">
        <Text variant="headline" maxFontSizeMultiplier={1.3}>
          {legs.length < MAX_FILM_FLIGHT_COUNT ? countText : t`${countText}, the limit`}
        </Text>
        <Text
          variant={hasTooFew ? "footnote" : "mono"}
          className="text-[13px] leading-[18px] text-muted"
          maxFontSizeMultiplier={1.3}
        >
          {hasTooFew ? t`Choose 2 to 20 flights` : formatFilmTotals(legs, units)}
        </Text>
      </View>
      <Button
        label={t`Continue`}
        isDisabled={hasTooFew}
        onPress={() => router.navigate(getComposerHref({ flightIds: legs.map((leg) => leg.id) }))}
      />
    </ScreenFooter>
  );
}
