import { useLingui } from "@lingui/react/macro";
import { router, Stack } from "expo-router";
import type { ReactNode } from "react";

import { FlightForm } from "@/components/flight-form/flight-form";
import { WithFlight } from "@/components/flights/with-flight";
import { renderCancelButton } from "@/components/navigation/header-button";
import { getFormValues } from "@/core/flights/flight-form";

export default function EditFlightRoute(): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Stack.Screen options={{ title: t`Edit flight`, headerLeft: renderCancelButton }} />
      <WithFlight>
        {(flight) => (
          <FlightForm
            flight={flight}
            initialValues={getFormValues(flight)}
            onSaved={() => router.back()}
          />
        )}
      </WithFlight>
    </>
  );
}
