import { useLingui } from "@lingui/react/macro";
import { router, Stack } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { GlobeScreen } from "@/components/navigation/globe-screen";
import { HeaderButton } from "@/components/navigation/header-button";
import { FlightsChart } from "@/components/statistics/flights-chart";
import { JourneyButton } from "@/components/statistics/journey-button";
import { NoStatistics } from "@/components/statistics/no-statistics";
import { Rankings } from "@/components/statistics/rankings";
import { RecordFlights } from "@/components/statistics/record-flights";
import { StatisticsGlobe } from "@/components/statistics/statistics-globe";
import { TotalsCard } from "@/components/statistics/totals-card";
import { YearPicker } from "@/components/statistics/year-picker";
import { useStatistics } from "@/hooks/use-statistics";

export default function StatisticsRoute(): ReactNode {
  const { t } = useLingui();
  const [requestedYear, setRequestedYear] = useState<string | null>(null);
  const { statistics, years, now } = useStatistics(requestedYear);
  if (statistics.flightCount === 0) return <NoStatistics />;
  const { year } = statistics;

  function openPicture(): void {
    router.navigate({ pathname: "/statistics/picture", params: year === null ? {} : { year } });
  }

  return (
    <GlobeScreen
      title={year ?? t`All time`}
      globeFraction={0.48}
      renderGlobe={(insetTop) => (
        <StatisticsGlobe
          statistics={statistics}
          insetTop={insetTop}
          isInteractive
          className="flex-1"
        />
      )}
    >
      <Stack.Screen
        options={{ headerRight: () => <HeaderButton label={t`Share`} onPress={openPicture} /> }}
      />
      <View className="gap-3">
        <YearPicker years={years} selectedYear={year} onSelect={setRequestedYear} />
        <TotalsCard statistics={statistics} />
        <JourneyButton flights={statistics.flights} now={now} />
      </View>
      {statistics.periodCounts.length > 1 && <FlightsChart statistics={statistics} />}
      <RecordFlights statistics={statistics} />
      <Rankings statistics={statistics} />
    </GlobeScreen>
  );
}
