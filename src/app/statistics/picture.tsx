import { useLingui } from "@lingui/react/macro";
import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NoStatistics } from "@/components/statistics/no-statistics";
import { PictureSharing } from "@/components/statistics/picture-sharing";
import { useStatistics } from "@/hooks/use-statistics";

export default function StatisticsPictureRoute(): ReactNode {
  const { t } = useLingui();
  const { year } = useLocalSearchParams<{ year?: string }>();
  const { statistics } = useStatistics(year ?? null);
  if (statistics.flightCount === 0) return <NoStatistics />;
  return (
    <>
      <Stack.Screen options={{ title: t`Share` }} />
      <PictureSharing statistics={statistics} />
    </>
  );
}
