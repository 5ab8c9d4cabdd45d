import { useLingui } from "@lingui/react/macro";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import type { ReactNode } from "react";

import { Row } from "@/components/ui/row";
import { shareRouteGpx } from "@/core/exports/share-exports";
import type { Flight } from "@/core/flights/flight";
import { useAction } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";

export function ExportRouteRow({ flight }: { flight: Flight }): ReactNode {
  const { t } = useLingui();
  const services = useServices();
  const exportRoute = useAction(() => shareRouteGpx(services, flight));
  return (
    <Row
      icon={IconRoute}
      label={t`Export route as GPX`}
      isDisabled={flight.routeSource === "none"}
      isLoading={exportRoute.isPending}
      onPress={exportRoute.run}
    />
  );
}
