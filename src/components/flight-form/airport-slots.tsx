import { useLingui } from "@lingui/react/macro";
import IconArrowsExchange from "@tabler/icons-react-native/IconArrowsExchange";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { PressableArea } from "@/components/ui/pressable-area";
import { Text } from "@/components/ui/text";
import { getAirportCode, type Airport } from "@/core/airports/airport";
import type { FlightFormErrors, FlightFormValues } from "@/core/flights/flight-form";
import { cn } from "@/utils/cn";

export type AirportField = "departureAirport" | "arrivalAirport";

interface AirportSlotProps {
  label: string;
  airport: Airport | null;
  isActive: boolean;
  hasError: boolean;
  onPress: () => void;
}

function AirportSlot({ label, airport, isActive, hasError, onPress }: AirportSlotProps): ReactNode {
  const { t } = useLingui();
  const description = airport?.city ?? t`Choose airport`;
  return (
    <PressableArea
      aria-label={`${label}: ${description}`}
      aria-expanded={isActive}
      onPress={onPress}
      className="flex-1"
    >
      <Card
        className={cn(
          "grow items-center px-5 py-3",
          hasError && "border-destructive",
          isActive && "border-primary",
        )}
      >
        <Text variant="overline">{label}</Text>
        <Text
          variant="figure"
          maxFontSizeMultiplier={1.1}
          className={cn("text-[36px] leading-[46px]", !airport && "text-placeholder")}
        >
          {airport ? getAirportCode(airport) : "–––"}
        </Text>
        <Text variant="footnote" numberOfLines={1} className={cn(hasError && "text-destructive")}>
          {description}
        </Text>
      </Card>
    </PressableArea>
  );
}

interface AirportSlotsProps {
  values: FlightFormValues;
  errors: FlightFormErrors;
  activeField: AirportField | null;
  onSelectField: (field: AirportField) => void;
  onSwap: () => void;
}

export function AirportSlots({
  values,
  errors,
  activeField,
  onSelectField,
  onSwap,
}: AirportSlotsProps): ReactNode {
  const { t } = useLingui();
  const renderSlot = (field: AirportField, label: string): ReactNode => (
    <AirportSlot
      label={label}
      airport={values[field]}
      isActive={activeField === field}
      hasError={field in errors}
      onPress={() => onSelectField(field)}
    />
  );
  return (
    <View className="flex-row gap-2">
      {renderSlot("departureAirport", t`From`)}
      {renderSlot("arrivalAirport", t`To`)}
      <PressableArea
        aria-label={t`Swap airports`}
        onPress={onSwap}
        className="absolute top-1/2 left-1/2 -mt-5.5 -ml-5.5 size-11 items-center justify-center rounded-full border-4 border-background bg-raised"
      >
        <Icon icon={IconArrowsExchange} size={18} />
      </PressableArea>
    </View>
  );
}
