import { useLingui } from "@lingui/react/macro";
import IconBuildingAirport from "@tabler/icons-react-native/IconBuildingAirport";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { getFieldMessage } from "@/components/flight-form/field-messages";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { DateTimeField } from "@/components/ui/date-time-field";
import { FieldError } from "@/components/ui/field-error";
import { Row } from "@/components/ui/row";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Text } from "@/components/ui/text";
import { Input } from "@/components/ui/text-field";
import { findAirline } from "@/core/airlines/find-airline";
import { normalizeFlightNumber, parseFlightNumber } from "@/core/flights/flight-number";
import { toDeviceLocalTime } from "@/core/time/local-time";
import { useLookup } from "@/hooks/use-lookup";
import { useServices } from "@/hooks/use-services";

import { LookupResults } from "./lookup-results";

export function LookupForm(): ReactNode {
  const { t } = useLingui();
  const { clock } = useServices();
  const [numberText, setNumberText] = useState("");
  const [date, setDate] = useState(() => toDeviceLocalTime(clock.now()).date);
  const [isDateOpen, setIsDateOpen] = useState(false);
  // Any edit withdraws the search, so results never sit under another number or date.
  const [isSubmitted, setIsSubmitted] = useState(false);

  const flightNumber = normalizeFlightNumber(numberText);
  const airline = findAirline(parseFlightNumber(numberText)?.airlineCode ?? "");
  const query = isSubmitted && flightNumber !== null ? { flightNumber, date } : null;
  const lookup = useLookup(query);
  const hasLegs = (lookup.data?.legs.length ?? 0) > 0;

  function submitSearch(): void {
    if (flightNumber !== null) Keyboard.dismiss();
    setIsDateOpen(false);
    if (query) void lookup.refetch();
    else setIsSubmitted(true);
  }

  return (
    <ScrollScreen
      footer={
        hasLegs ? undefined : (
          <Button
            label={t`Search`}
            icon={IconSearch}
            isDisabled={lookup.isFetching}
            onPress={submitSearch}
          />
        )
      }
    >
      <RowGroup>
        <View className="px-4 py-3">
          <View className="flex-row justify-between gap-3">
            <Text variant="caption" aria-hidden>{t`Flight number`}</Text>
            <Text variant="caption" className="shrink text-primary" numberOfLines={1}>
              {airline?.name}
            </Text>
          </View>
          <Input
            autoFocus
            aria-label={t`Flight number`}
            placeholder="LH400"
            autoCapitalize="characters"
            enterKeyHint="search"
            maxLength={12}
            maxFontSizeMultiplier={1.1}
            className="h-16 font-mono-medium text-[40px]"
            value={numberText}
            onChangeText={(text) => {
              setNumberText(text);
              setIsSubmitted(false);
            }}
            onSubmitEditing={submitSearch}
          />
          {isSubmitted && flightNumber === null && (
            <FieldError message={getFieldMessage("invalid_flight_number")} />
          )}
        </View>
        <DateTimeField
          mode="date"
          label={t`Date`}
          value={date}
          isOpen={isDateOpen}
          onOpenChange={setIsDateOpen}
          onChange={(value) => {
            setDate(value);
            setIsSubmitted(false);
          }}
        />
      </RowGroup>
      {query && <LookupResults query={query} onSearchDate={setDate} />}
      <RowGroup>
        <Row
          icon={IconBuildingAirport}
          label={t`Add by airport`}
          detail={t`No flight number needed`}
          isLink
          onPress={() =>
            router.navigate({
              pathname: "/add/airport",
              params: { date, flightNumber: flightNumber ?? "" },
            })
          }
        />
      </RowGroup>
    </ScrollScreen>
  );
}
