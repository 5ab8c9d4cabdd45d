import type { ReactNode } from "react";
import { View } from "react-native";

import { RowGroup } from "@/components/ui/card";
import type { Flight } from "@/core/flights/flight";
import { useFollowView } from "@/hooks/use-following";

import { FlightProgress } from "./flight-progress";
import { FollowRow, StopRow } from "./follow-rows";
import { PermissionNotice } from "./permission-notice";

/** The progress of a current flight, with Follow or Stop. Nothing for a past one. */
export function FollowSection({ flight }: { flight: Flight }): ReactNode {
  const view = useFollowView(flight.id);
  if (!view?.isPending && !view?.isInWindow) return null;
  const isFollowed = view.isShown || (view.isPending && view.isEnabled);
  return (
    <View className="gap-2">
      <RowGroup>
        {view.isInWindow && (
          <View className="p-4">
            <FlightProgress flight={flight} />
          </View>
        )}
        {isFollowed && <StopRow view={view} />}
        {!isFollowed && (view.isPending || view.canStart) && <FollowRow view={view} />}
      </RowGroup>
      {isFollowed && <PermissionNotice />}
    </View>
  );
}
