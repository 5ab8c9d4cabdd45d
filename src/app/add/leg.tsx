import { useLingui } from "@lingui/react/macro";
import { Redirect, Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { LegPreview } from "@/components/lookup/leg-preview";
import { useLookup } from "@/hooks/use-lookup";

export default function LegRoute(): ReactNode {
  const { t } = useLingui();
  const { flightNumber, date, lookupId } =
    useLocalSearchParams<Record<"flightNumber" | "date" | "lookupId", string>>();
  // The search that led here has cached its result.
  const leg = useLookup({ flightNumber, date }).data?.legs.find(
    (candidate) => candidate.lookupId === lookupId,
  );
  if (!leg) return <Redirect href="/add" />;
  return (
    <>
      <Stack.Screen options={{ title: t`Your flight` }} />
      <LegPreview leg={leg} />
    </>
  );
}
