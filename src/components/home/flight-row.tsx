import { useLingui } from "@lingui/react/macro";
import { Image } from "expo-image";
import { Link, router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { getComposerHref } from "@/components/films/composer-href";
import { FlightSummary } from "@/components/flights/flight-summary";
import { RouteStatusBadge } from "@/components/flights/route-status-badge";
import { FlightProgress } from "@/components/following/flight-progress";
import { Card } from "@/components/ui/card";
import type { Flight } from "@/core/flights/flight";
import { useExpectedTimes } from "@/hooks/use-expected-times";
import { useServices } from "@/hooks/use-services";

interface FlightRowProps {
  flight: Flight;
  thumbnailPath?: string | null;
  isInProgress: boolean;
  onDelete: (flightId: string) => void;
}

export function FlightRow({
  flight,
  thumbnailPath,
  isInProgress,
  onDelete,
}: FlightRowProps): ReactNode {
  const { t } = useLingui();
  const { fileStore } = useServices();
  const expectedFlight = useExpectedTimes(flight, isInProgress);
  return (
    <View className="px-4 pb-2">
      <Link href={`/flights/${flight.id}`} asChild>
        <Link.Trigger>
          <Pressable className="active:opacity-60">
            <Card className="w-full gap-3 px-4 py-3">
              <View className="flex-row items-center gap-3">
                <FlightSummary
                  flight={expectedFlight}
                  badge={<RouteStatusBadge source={flight.routeSource} />}
                />
                {thumbnailPath && (
                  <Image
                    source={fileStore.getUri(thumbnailPath)}
                    recyclingKey={thumbnailPath}
                    accessibilityLabel={t`Has a film`}
                    style={{ width: 40.5, height: 72, borderRadius: 8 }}
                  />
                )}
              </View>
              {isInProgress && <FlightProgress flight={flight} />}
            </Card>
          </Pressable>
        </Link.Trigger>
        <Link.Menu>
          <Link.MenuAction
            icon="film"
            onPress={() => router.navigate(getComposerHref({ flightIds: [flight.id] }))}
          >
            {t`Make Film`}
          </Link.MenuAction>
          <Link.MenuAction
            icon="pencil"
            onPress={() => router.navigate(`/flights/${flight.id}/edit`)}
          >
            {t`Edit`}
          </Link.MenuAction>
          <Link.MenuAction icon="trash" destructive onPress={() => onDelete(flight.id)}>
            {t`Delete`}
          </Link.MenuAction>
        </Link.Menu>
      </Link>
    </View>
  );
}
