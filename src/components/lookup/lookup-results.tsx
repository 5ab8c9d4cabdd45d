import { useLingui } from "@lingui/react/macro";
import IconCalendarOff from "@tabler/icons-react-native/IconCalendarOff";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { FlightSummary } from "@/components/flights/flight-summary";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { PressableArea } from "@/components/ui/pressable-area";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { LookupQuery } from "@/core/lookup/fetch-legs";
import { addDays } from "@/core/time/local-time";
import { useLookup } from "@/hooks/use-lookup";
import { COLORS } from "@/lib/colors";
import { getErrorMessage } from "@/lib/error-messages";
import { formatDate } from "@/utils/format";

import { LegStatusBadge } from "./leg-status-badge";

interface LookupResultsProps {
  query: LookupQuery;
  onSearchDate: (date: string) => void;
}

export function LookupResults({ query, onSearchDate }: LookupResultsProps): ReactNode {
  const { t } = useLingui();
  const { data, error, isFetching } = useLookup(query);
  const { flightNumber } = query;

  if (!data && isFetching) {
    return (
      <Card aria-live="polite" className="flex-row items-center justify-center gap-3 p-8">
        <ActivityIndicator color={COLORS.primary} />
        <Text variant="footnote">{t`Looking for ${flightNumber}…`}</Text>
      </Card>
    );
  }
  if (!data) {
    return (
      <Notice
        isError
        icon={IconCloudOff}
        title={getErrorMessage(error)}
        message={t`Check your connection and search again, or add the flight by airport, which works offline.`}
      />
    );
  }
  if (data.legs.length === 0) {
    return (
      <Notice
        icon={IconCalendarOff}
        title={t`No flight found for that date`}
        message={t`The date is the day of departure at the departure airport. Try a day either side.`}
      >
        <View className="flex-row flex-wrap gap-2">
          {[addDays(query.date, -1), addDays(query.date, 1)].map((date) => (
            <Button
              key={date}
              variant="secondary"
              label={formatDate(date)}
              className="min-h-11 grow px-3"
              onPress={() => onSearchDate(date)}
            />
          ))}
        </View>
      </Notice>
    );
  }
  return (
    <Section
      title={data.legs.length > 1 ? t`Choose your leg` : t`Your flight`}
      footer={data.attributions.map(({ text }) => text).join(" · ")}
    >
      {data.legs.map((leg) => (
        <PressableArea
          key={leg.lookupId}
          onPress={() =>
            router.navigate({ pathname: "/add/leg", params: { ...query, lookupId: leg.lookupId } })
          }
        >
          <Card className="flex-row items-center gap-2 py-3 pr-3 pl-4">
            <FlightSummary flight={leg} badge={<LegStatusBadge status={leg.status} />} />
            <Icon icon={IconChevronRight} size={18} color="muted" />
          </Card>
        </PressableArea>
      ))}
    </Section>
  );
}
