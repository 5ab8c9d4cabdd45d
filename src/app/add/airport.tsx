import { useLingui } from "@lingui/react/macro";
import { router, Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";

import { FlightForm } from "@/components/flight-form/flight-form";
import { getEmptyFormValues } from "@/core/flights/flight-form";
import { toDeviceLocalTime } from "@/core/time/local-time";
import { useServices } from "@/hooks/use-services";

export default function AddByAirportRoute(): ReactNode {
  const { t } = useLingui();
  const { clock } = useServices();
  // Prefilled by a lookup that found nothing.
  const { date, flightNumber } = useLocalSearchParams<{ date?: string; flightNumber?: string }>();
  const initialDate = z.iso.date().catch(toDeviceLocalTime(clock.now()).date).parse(date);
  return (
    <>
      <Stack.Screen options={{ title: t`Add by airport` }} />
      <FlightForm
        initialValues={getEmptyFormValues(initialDate, flightNumber)}
        onSaved={(flightId) => router.replace(`/flights/${flightId}`)}
      />
    </>
  );
}
