import { useLingui } from "@lingui/react/macro";
import IconBroadcast from "@tabler/icons-react-native/IconBroadcast";
import { useState, type ReactNode } from "react";

import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import type { Flight } from "@/core/flights/flight";
import { canRequestFlownPath, requestFlownPath } from "@/core/lookup/flown-path";
import { savePublicPath } from "@/core/lookup/save-path";
import { getRemainingRegistrations } from "@/core/settings/entitlement";
import { useAction } from "@/hooks/use-action";
import { useFlightRoute } from "@/hooks/use-flights";
import { useLocalQuery } from "@/hooks/use-local-query";
import { usePathQuestion } from "@/hooks/use-path-question";
import { useServices } from "@/hooks/use-services";
import { useEntitlement } from "@/hooks/use-settings";
import { getErrorCodeMessage } from "@/lib/error-messages";
import { showSuccessToast } from "@/lib/toast";

import { describeMissingPath } from "./path-text";

export function FlownPathSection({ flight }: { flight: Flight }): ReactNode {
  const { t } = useLingui();
  const services = useServices();
  const askAboutPath = usePathQuestion();
  const [outcome, setOutcome] = useState<string | null>(null);
  const isAffordable =
    getRemainingRegistrations(useEntitlement()) > 0 || flight.hasUsedRegistration;
  const isOffered = useLocalQuery(["flown-path-offer", flight], ({ database, clock }) =>
    canRequestFlownPath(database, flight, clock.now()),
  );

  // A public path never replaces a GPS route, which the user must know before using a registration.
  const offerText =
    useFlightRoute(flight).source === "gps"
      ? t`Adds the actual times. Your GPS recording stays the route.`
      : t`The real route and actual times`;

  const getPath = useAction(async () => {
    const path = await requestFlownPath(services, flight.id);
    setOutcome(path.status === "found" ? null : describeMissingPath(path.status));
    if (path.status !== "found") return;
    if (!flight.hasUsedRegistration && !(await askAboutPath({ canSaveWithoutPath: false }))) return;
    savePublicPath(services.database, flight.id, path);
    showSuccessToast(t`Flight path saved`);
  });

  if (!isOffered) return null;
  return (
    <Card aria-live="polite">
      <Row
        icon={IconBroadcast}
        label={t`Get flown path`}
        detail={
          isAffordable ? (outcome ?? offerText) : getErrorCodeMessage("no_registrations_left")
        }
        isDisabled={!isAffordable}
        isLoading={getPath.isPending}
        onPress={getPath.run}
      />
    </Card>
  );
}
